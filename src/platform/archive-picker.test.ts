import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { createArchivePicker } from "./archive-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function createPicker() {
  const fileStore = { moveFile: jest.fn(), copyFile: jest.fn() };
  return { fileStore, archivePicker: createArchivePicker(fileStore) };
}

it("moves the private copy on iOS, and copies the user's own file on Android", async () => {
  const { archivePicker, fileStore } = createPicker();
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: "picked", name: "Fondly.zip" }] });

  expect(await archivePicker.pickArchive("target")).toBe("Fondly.zip");

  expect(fileStore.moveFile.mock.calls).toEqual(Platform.OS === "ios" ? [["picked", "target"]] : []);
  expect(fileStore.copyFile.mock.calls).toEqual(Platform.OS === "ios" ? [] : [["picked", "target"]]);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: expect.arrayContaining(["application/zip"]),
    copyToCacheDirectory: false,
  });
});

it("returns null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createPicker().archivePicker.pickArchive("target")).toBeNull();
});
