import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { addProfile } from "@test/factories/journal";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
} from "@test/render-app";

import { writeSetting } from "@/db/settings";
import { APP_LOCK_SETTING } from "@/domain/app-lock";
import { MINUTE_MS } from "@/domain/local-time";
import { runSystemDialog } from "@/services/system-dialog";

async function createLockedDevice() {
  const device = await createTestDevice();
  await addProfile(device.database, { name: "Maya" });
  await device.database.runTransaction((transaction) =>
    writeSetting(transaction, APP_LOCK_SETTING, { isEnabled: true, timeoutMs: 0 }),
  );
  return device;
}

const setAppStatus = ({ services }, status) => runExternalEvent(() => services.appStatus.setValue(status));

async function leaveApp(device, durationMs = 0) {
  await setAppStatus(device, "background");
  await advanceTime(durationMs);
  await setAppStatus(device, "active");
}

describe("the privacy overlay", () => {
  it.each(["inactive", "background"])(
    "covers the journal while the app is %s, without app lock",
    async (status) => {
      const device = await createTestDevice();
      await renderApp(device);

      await setAppStatus(device, status);
      expect(screen.getByTestId("privacy-overlay")).toBeOnTheScreen();

      await setAppStatus(device, "active");
      expect(screen.queryByTestId("privacy-overlay")).toBeNull();
    },
  );

  it("covers the journal in the iOS app switcher while a picker is open", async () => {
    const device = await createTestDevice();
    await renderApp(device);

    await runSystemDialog(() => setAppStatus(device, "inactive"));

    expect(screen.getByTestId("privacy-overlay")).toBeOnTheScreen();
  });

  it("is backed by the system's own protection from launch", async () => {
    const device = await createTestDevice();

    await renderApp(device);

    expect(device.services.screenPrivacy.protectAppSwitcher).toHaveBeenCalledTimes(1);
  });
});

describe("the app lock", () => {
  it("hides the journal on a cold start until the owner is confirmed", async () => {
    const device = await createLockedDevice();
    const resolvePrompt = device.services.authenticator.deferResult();

    await renderApp(device);
    expect(screen.getByText("Fondly is locked")).toBeOnTheScreen();
    expect(screen.queryByText("Maya")).toBeNull();

    await runExternalEvent(() => resolvePrompt("approved"));
    expect(await screen.findByText("Maya")).toBeOnTheScreen();
  });

  it("does not prompt again by itself after a cancel", async () => {
    const device = await createLockedDevice();
    device.services.authenticator.result = "cancelled";

    await renderApp(device);

    expect(screen.getByRole("button", { name: "Unlock with Face ID" })).toBeEnabled();
    expect(device.services.authenticator.promptMessages).toEqual(["Unlock Fondly"]);
  });

  it("keeps a draft while locked", async () => {
    const device = await createLockedDevice();
    await renderApp(device, "/profiles/new");
    await fillField("Name", "Noor");
    device.services.authenticator.result = "cancelled";
    await leaveApp(device);
    expect(screen.queryByDisplayValue("Noor")).toBeNull();

    device.services.authenticator.result = "approved";
    await pressButton("Unlock with Face ID");

    expect(screen.getByDisplayValue("Noor")).toBeOnTheScreen();
  });

  it("dismisses the keyboard", async () => {
    const device = await createLockedDevice();
    await renderApp(device, "/profiles/new");
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await setAppStatus(device, "background");

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("is not triggered by an Android picker", async () => {
    const device = await createLockedDevice();
    await renderApp(device);
    device.services.authenticator.result = "cancelled";

    await runSystemDialog(() => leaveApp(device, MINUTE_MS));

    expect(screen.getByText("Maya")).toBeOnTheScreen();
  });

  it("keeps a link to the Vault from prompting below it", async () => {
    const device = await createLockedDevice();
    device.services.authenticator.result = "cancelled";

    await renderApp(device, "/vault");

    expect(device.services.authenticator.promptMessages).toEqual(["Unlock Fondly"]);
  });

  it("lets the owner in after the device passcode was removed", async () => {
    const device = await createLockedDevice();
    device.services.authenticator.unlockMethod = "none";

    await renderApp(device);

    expect(await screen.findByText("Maya")).toBeOnTheScreen();
    expect(screen.getByText(/App lock is paused/)).toBeOnTheScreen();
  });
});

describe("the app lock's settings", () => {
  it("lock the app after the chosen timeout", async () => {
    const device = await createTestDevice();
    await renderApp(device, "/settings");
    await pressElement("switch", "App lock");
    await pressButton(/^Lock when I leave/);
    await pressElement("radio", "After 1 minute");
    device.services.authenticator.result = "cancelled";

    await leaveApp(device, MINUTE_MS / 2);
    expect(screen.queryByText("Fondly is locked")).toBeNull();

    await leaveApp(device, MINUTE_MS);
    expect(screen.getByText("Fondly is locked")).toBeOnTheScreen();
  });

  it("keep the lock on when the prompt to turn it off is cancelled", async () => {
    const device = await createLockedDevice();
    await renderApp(device, "/settings");
    device.services.authenticator.result = "cancelled";

    await pressElement("switch", "App lock");

    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
  });

  it("lead to the system settings on a device without a passcode", async () => {
    const device = await createTestDevice();
    device.services.authenticator.unlockMethod = "none";
    await renderApp(device, "/settings");

    await pressElement("switch", "App lock");
    await pressButton("Open Settings");

    expect(device.services.device.openSystemSettings).toHaveBeenCalled();
    expect(screen.getByRole("switch", { name: "App lock" })).not.toBeChecked();
  });
});
