import { screen } from "@testing-library/react-native";

import { awardBadges } from "@/db/badges";
import { addSampleJournal, exportBytes } from "@test/factories/archive";
import { findPlaintextFiles } from "@test/factories/vault";
import { listFiles } from "@test/list-files";
import { createTestDevice, pressButton, renderApp } from "@test/render-app";

describe("Restore", () => {
  async function pickFromWelcomeScreen(transform = (bytes) => bytes) {
    const source = await createTestDevice();
    const { dateId, vaultItem } = await addSampleJournal(source);
    await source.database.runTransaction((transaction) => awardBadges(transaction, dateId));
    const device = await createTestDevice({ isOnboarded: false });
    device.services.archivePicker.selection = transform(await exportBytes(source));
    await renderApp(device);
    await pressButton("Restore an export");
    await pressButton("Choose a file");
    return { device, vaultItem };
  }

  it("opens the restored journal, with no badge celebration and no plaintext of the Vault", async () => {
    const { device, vaultItem } = await pickFromWelcomeScreen();
    expect(screen.getByText("1 item goes in the Vault")).toBeVisible();

    await pressButton("Restore");
    await pressButton("Open my journal");

    expect(await screen.findByRole("button", { name: /^Maya/ })).toBeVisible();
    expect(await device.database.selectRows("SELECT DISTINCT isCelebrationPending FROM badges")).toEqual([
      { isCelebrationPending: 0 },
    ]);
    expect(findPlaintextFiles(device, vaultItem)).toEqual([]);
  });

  it("removes its copy of the file when the user goes back from the preview", async () => {
    const { device } = await pickFromWelcomeScreen();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Continue as guest" })).toBeVisible();
    expect(listFiles(device.services.fileStore)).toEqual([]);
  });

  it("names the cause of a refusal", async () => {
    const { device } = await pickFromWelcomeScreen((bytes) => bytes.subarray(0, 500));

    expect(screen.getByRole("alert")).toHaveTextContent(/That file is incomplete/);
    expect(listFiles(device.services.fileStore)).toEqual([]);
  });
});
