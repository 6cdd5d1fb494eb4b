import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { addProfile } from "@test/factories/journal";
import { addKeyedMedia, addVaultedMedia, findPlaintextFiles, setUpVault } from "@test/factories/vault";
import { createTestDevice, pressButton, pressElement, renderApp } from "@test/render-app";

import { updateRecord } from "@/db/records";

async function moveOnlyPhotoToVault(device, profileId) {
  await renderApp(device, `/profiles/${profileId}/media`);
  await pressButton("Select");
  await pressElement("checkbox", /^Photo,/);
  await pressButton("Move to Vault");
}

it("shows the recovery code on the first move, then removes the photo from the gallery", async () => {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  const photo = await addKeyedMedia(device, profileId);

  await moveOnlyPhotoToVault(device, profileId);
  expect(await screen.findByTestId("recovery-code")).toHaveTextContent(/^[0-9A-Z]{36}$/);
  expect(screen.getByText("Originals stay in your photo library")).toBeOnTheScreen();
  await pressButton("I've saved my code");

  expect(await screen.findByText("1 item moved to the Vault")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Media" })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Photo,/)).toBeNull();
  expect(findPlaintextFiles(device, photo)).toEqual([]);
});

it("removes a vaulted cover photo from the gallery, the profile and the calendar", async () => {
  const device = await createTestDevice();
  await setUpVault(device);
  const profileId = await addProfile(device.database);
  const { id: coverMediaId } = await addKeyedMedia(device, profileId);
  await device.database.runTransaction((transaction) =>
    updateRecord(transaction, "profiles", profileId, { coverMediaId }),
  );
  const paths = ["/", `/profiles/${profileId}`, "/calendar"];

  async function listPathsWithCover() {
    const pathsWithCover = [];
    for (const path of paths) {
      await renderApp(device, path);
      const uris = screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
      if (uris.some((uri) => uri?.includes(coverMediaId))) pathsWithCover.push(path);
    }
    return pathsWithCover;
  }
  expect(await listPathsWithCover()).toEqual(paths);

  await moveOnlyPhotoToVault(device, profileId);

  expect(await listPathsWithCover()).toEqual([]);
});

it("prompts on opening the Vault, and stays locked when the prompt is cancelled", async () => {
  const device = await createTestDevice();
  const photo = await addVaultedMedia(device, await addProfile(device.database));
  device.services.authenticator.result = "cancelled";
  await renderApp(device, "/settings");

  await pressButton(/^Vault/);

  expect(device.services.authenticator.promptMessages).toEqual(["Unlock the Vault"]);
  expect(screen.getByText("The Vault is locked")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Photo,/)).toBeNull();
  expect(findPlaintextFiles(device, photo)).toEqual([]);
});
