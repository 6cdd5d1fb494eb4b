import { signInTestDevices } from "@test/factories/account";
import { logDates } from "@test/factories/done-dates";
import { addProfile } from "@test/factories/journal";
import {
  advanceTime,
  createTestDevice,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { markBadgesCelebrated } from "@/db/badges";
import { writeSetting } from "@/db/settings";
import { listSavedYears, storeServerYear } from "@/db/wrapped-years";
import { APP_LOCK_SETTING } from "@/domain/app-lock";

// Jest resolves every asset to the same id.
jest.mock("@assets/audio/wrapped_loop.m4a", () => "background loop");
jest.mock("@assets/audio/wrapped_new_faces.m4a", () => "new faces song");

const OPENING_DURATION_MS = 5000;

let device;

beforeEach(async () => {
  device = await createTestDevice();
  const profileId = await addProfile(device.database, { name: "Theo" });
  await logDates(device.database, [{ profileId, place: "Theo's flat", notes: "Theo cooked" }]);
  await device.database.runTransaction(markBadgesCelebrated);
});

afterEach(() => jest.restoreAllMocks());

function expectPage(pageNumber: number) {
  expect(screen.getByLabelText(`Page ${pageNumber} of 6`)).toBeOnTheScreen();
}

describe("opening", () => {
  it("warns that opening a past year saves it, and then saves it", async () => {
    await renderApp(device, "/settings/wrapped");

    await pressButton(/^2026, Ready to unwrap. Opening saves it for good/);
    await pressButton("Close Wrapped");

    expect(screen.getByRole("button", { name: /^2026, Saved Jan 8/ })).toBeOnTheScreen();
  });

  it("recomputes this year on each opening and never saves it", async () => {
    await renderApp(device, "/settings/wrapped");
    await pressButton(/^This year so far/);
    await pressButton("Close Wrapped");
    await runExternalEvent(() => logDates(device.database, [{ time: "2027-01-02" }]));

    await pressButton(/^This year so far/);
    await pressButton("Next page");

    expect(screen.getByRole("heading", { name: /^So far, you've been on 1 date/ })).toBeOnTheScreen();
    expect(await listSavedYears(device.database)).toEqual([]);
  });

  it("shows an account's year unsaved while offline, and saves it when opened online", async () => {
    await signInTestDevices(device);
    device.services.isOnline.setValue(false);
    await renderApp(device, "/settings/wrapped");
    await pressButton(/^2026, Ready to unwrap/);
    expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
    await pressButton("Close Wrapped");

    await runExternalEvent(() => device.services.isOnline.setValue(true));
    await pressButton(/^2026, Ready to unwrap/);

    expect(await screen.findByText("2026 Wrapped")).toBeOnTheScreen();
    expect(screen.queryByText("Not saved yet")).toBeNull();
    expect(await listSavedYears(device.database)).toHaveLength(1);
  });

  it("explains a year that a newer version saved", async () => {
    await device.database.runTransaction((transaction) =>
      storeServerYear(transaction, { year: 2026, payload: '{"version":2}', savedAt: 1 }),
    );

    await renderApp(device, "/wrapped/2026");

    expect(screen.getByText("Update Fondly to see this year")).toBeOnTheScreen();
  });
});

describe("paging", () => {
  it.each([
    ["story-tap", { x: 300 }, 3],
    ["story-tap", { x: 40 }, 1],
    ["story-swipe", { translationX: -90 }, 3],
    ["story-swipe", { translationX: 90 }, 1],
    ["story-swipe", { translationX: 20 }, 2],
  ])("%s with %j leads from page 2 to page %i", async (gestureId, event, expectedPage) => {
    await renderApp(device, "/wrapped/2026");
    await pressButton("Next page");

    await runExternalEvent(() =>
      fireGestureHandler(getByGestureTestId(gestureId), [
        { ...event, state: State.ACTIVE },
        { ...event, state: State.END },
      ]),
    );

    expectPage(expectedPage);
  });

  it("advances by itself, and does not count the time spent paused", async () => {
    await renderApp(device, "/wrapped/2026");
    await advanceTime(OPENING_DURATION_MS - 1000);
    await pressButton("Pause");
    await advanceTime(OPENING_DURATION_MS);
    expectPage(1);

    await pressButton("Play");
    await advanceTime(1000);

    expectPage(2);
  });

  it.each([
    ["a screen reader", () => device.services.isScreenReaderEnabled.setValue(true)],
    [
      "Reduce Motion",
      () => jest.spyOn(jest.requireMock("react-native-reanimated"), "useReducedMotion").mockReturnValue(true),
    ],
  ])("does not advance by itself with %s", async (_setting, enableSetting) => {
    enableSetting();
    await renderApp(device, "/wrapped/2026");

    await advanceTime(2 * OPENING_DURATION_MS);

    expectPage(1);
  });
});

describe("music", () => {
  it("plays one loop that obeys the silent switch, and another song for New Faces", async () => {
    await renderApp(device, "/wrapped/2026");

    for (let count = 0; count < 5; count++) await pressButton("Next page");

    expect(device.services.audio.playedSounds).toMatchObject(
      ["background loop", "new faces song", "background loop"].map((source) => ({
        source,
        mode: "music",
        isLooping: true,
      })),
    );
  });

  it.each([
    ["closing", () => pressButton("Close Wrapped")],
    ["muting", () => pressButton("Mute")],
    ["backgrounding", () => runExternalEvent(() => device.services.appStatus.setValue("background"))],
  ])("stops on %s", async (_event, triggerEvent) => {
    await renderApp(device, "/wrapped/2026");
    expect(device.services.audio.currentSound).not.toBeNull();

    await triggerEvent();

    expect(device.services.audio.currentSound).toBeNull();
  });

  it("is silent behind the app lock", async () => {
    await device.database.runTransaction((transaction) =>
      writeSetting(transaction, APP_LOCK_SETTING, { isEnabled: true, timeoutMs: 0 }),
    );
    jest.spyOn(device.services.authenticator, "authenticateOwner").mockResolvedValue("cancelled");

    await renderApp(device, "/wrapped/2026");

    expect(await screen.findByText("2026 Wrapped", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(device.services.audio.playedSounds).toEqual([]);
  });

  it("stays muted after a restart", async () => {
    await renderApp(device, "/wrapped/2026");
    await pressButton("Mute");

    await renderApp(device, "/wrapped/2026");

    expect(screen.getByRole("button", { name: "Unmute" })).toBeOnTheScreen();
    expect(device.services.audio.playedSounds).toHaveLength(1);
  });
});

describe("sharing", () => {
  const RETENTION_MS = 10_000;
  const getSharedUri = () => device.services.sharing.shareFile.mock.calls[0][0];
  const getCard = () => screen.getByTestId("share-card", { includeHiddenElements: true });

  beforeEach(async () => {
    device.services.sharedFileRetentionMs = RETENTION_MS;
    await renderApp(device, "/wrapped/2026");
    await pressButton("Share");
  });

  it("shows names and places only while they are switched on, and forgets the choice", async () => {
    expect(getCard()).not.toHaveTextContent(/Theo/);

    await pressElement("switch", "Show names and faces");
    expect(getCard()).toHaveTextContent(/Theo.*Theo's flat/);

    await pressButton("Close");
    await pressButton("Share");
    expect(getCard()).not.toHaveTextContent(/Theo/);
  });

  it("keeps a 1080 × 1920 image for as long as the receiving app may read it", async () => {
    await pressButton("Share image");

    await advanceTime(RETENTION_MS / 2);

    const bytes = await device.services.fileStore.readFile(getSharedUri());
    expect(JSON.parse(Buffer.from(bytes).toString())).toEqual({ width: 1080, height: 1920 });
  });

  it("deletes the image after the retention time", async () => {
    await pressButton("Share image");

    await advanceTime(RETENTION_MS);

    expect(await device.services.fileStore.getByteCount(getSharedUri())).toBeNull();
  });

  it("reports a failure", async () => {
    device.services.sharing.shareFile.mockRejectedValue(new Error("No activity found"));

    await pressButton("Share image");

    expect(screen.getByText("The image couldn't be shared. Try again.")).toBeOnTheScreen();
  });
});
