import { screen } from "@testing-library/react-native";

import { signInTestDevices } from "@test/factories/account";
import { addSampleJournal } from "@test/factories/archive";
import { addReminder } from "@test/factories/journal";
import { listFiles } from "@test/list-files";
import { advanceTime, createTestDevice, pressButton, renderApp, type TestDevice } from "@test/render-app";

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await addSampleJournal(device);
});

describe("Delete all data", () => {
  async function openDeletion() {
    await renderApp(device);
    await pressButton("Settings");
    await pressButton(/^Delete all data/);
  }

  async function expectErasedDevice({ database, services }) {
    expect(await screen.findByRole("button", { name: "Continue as guest" })).toBeVisible();
    expect(await database.selectRows("SELECT id FROM profiles")).toEqual([]);
    expect([...listFiles(services.fileStore), ...services.secureStore.secrets.keys()]).toEqual([]);
    expect(await services.notifier.listIds()).toEqual([]);
    expect(services.quickAction.registeredTitle).toBeNull();
  }

  it("erases a guest's device and returns to onboarding", async () => {
    await device.services.notifier.requestPermission();
    await addReminder(device.database);
    await openDeletion();
    await advanceTime(1000);
    expect(await device.services.notifier.listIds()).toHaveLength(1);

    await pressButton("Delete all data");
    await pressButton("Delete for good");

    await expectErasedDevice(device);
  });

  it("deletes nothing without the confirmation", async () => {
    await openDeletion();

    await pressButton("Delete all data");
    await pressButton("Cancel");

    expect(await device.database.selectRows("SELECT id FROM profiles")).toHaveLength(1);
  });

  it.each([
    ["deletes the account too", true, "Delete all data", 0],
    ["offers this device only while offline", false, "Delete from this device only", 1],
  ])("%s", async (_behavior, isOnline, buttonLabel, expectedAccountCount) => {
    const server = await signInTestDevices(device);
    device.services.isOnline.setValue(isOnline);
    await openDeletion();

    await pressButton(buttonLabel);
    await pressButton("Delete for good");

    await expectErasedDevice(device);
    expect(server.state.accounts.size).toBe(expectedAccountCount);
  });

  it("keeps the journal when the server cannot be reached", async () => {
    await signInTestDevices(device);
    await openDeletion();
    device.services.network.interceptRequest = () => Promise.reject(new Error("The connection was reset"));

    await pressButton("Delete all data");
    await pressButton("Delete for good");
    await advanceTime(1000);

    expect(screen.getByText("Your account wasn't deleted")).toBeVisible();
    expect(screen.getByRole("button", { name: "Delete from this device only" })).toBeVisible();
    expect(await device.database.selectRows("SELECT id FROM profiles")).toHaveLength(1);
  });
});
