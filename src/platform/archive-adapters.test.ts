import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { createArchiveAdapters } from "./archive-adapters";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function createAdapters() {
  const fileStore = { moveFile: jest.fn(), copyFile: jest.fn() };
  return { fileStore, ...createArchiveAdapters({ fileStore }) };
}

it("moves the private copy on iOS, and copies the user's own file on Android", async () => {
  const { archivePicker, fileStore } = createAdapters();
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

  expect(await createAdapters().archivePicker.pickArchive("target")).toBeNull();
});

it("retains a shared file after the share sheet has reported its result", () => {
  expect(createAdapters().sharedFileRetentionMs).toBeGreaterThan(0);
});
