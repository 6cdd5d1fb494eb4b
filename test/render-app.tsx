import { act, cleanupAsync, configure, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { openDatabase } from "@/db/open-database";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { ServicesContext } from "@/services/services-context";

import { TEST_START_TIME } from "./fakes/clock";
import { createFakeServices } from "./fakes/services";

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

const SETTLE_ROUND_COUNT = 8;

configure({ asyncUtilTimeout: 3000 });

/** A simulated phone with fake timers set to TEST_START_TIME. Seed `database`, then pass it to `renderApp`. */
export async function createTestDevice({ isOnboarded = true } = {}) {
  jest.useFakeTimers({ now: TEST_START_TIME });
  const services = createFakeServices();
  const database = await openDatabase(services);
  if (isOnboarded)
    await database.runTransaction((transaction) => writeSetting(transaction, IS_ONBOARDED_SETTING, true));
  return { services, database };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Launches the app on its real routes. Calling it again with the same device is a restart. */
export async function renderApp({ services }: TestDevice, initialUrl = "/", windowSize = PHONE_WINDOW) {
  await cleanupAsync();
  await resizeWindow(windowSize);
  const app = renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitUntilIdle();
  return app;
}

/** Lets pending queries, mutations and the renders that they cause finish. */
export async function waitUntilIdle() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitUntilIdle();
}

/** Runs something that happens outside the UI while the app is open, such as a database write or backgrounding. */
export async function runExternalEvent(event: () => unknown) {
  await act(async () => void (await event()));
  await waitUntilIdle();
}

export function resizeWindow(windowSize: { width: number; height: number }) {
  return runExternalEvent(() => Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } }));
}

export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name: string | RegExp) {
  return pressElement("button", name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, "focus");
  fireEvent.changeText(field, text);
  await waitUntilIdle();
}

export async function setScore(label: string, score: number) {
  fireEvent(await screen.findByRole("adjustable", { name: label }), "valueChange", score);
  await waitUntilIdle();
}

/** Sets the day and time of the screen's `DateTimeField`. */
export async function pickDateTime(value: Date) {
  await pressButton(/^Day,/);
  fireEvent(screen.getByTestId("date-time-picker"), "change", value);
  fireEvent(screen.getByTestId("date-time-picker"), "close");
  await waitUntilIdle();
}
