// Runs expo-file-system's JavaScript on the in-memory native mock that the package ships.
import { fileStore } from "./file-store";

const BYTES = Uint8Array.of(1, 2, 3, 4);

it("creates missing directories for a write", async () => {
  const uri = fileStore.getDocumentUri("new/directory/file");

  await fileStore.writeFile(uri, BYTES);

  expect(await fileStore.readFile(uri)).toEqual(BYTES);
});

it("starts a streamed write from an empty file", async () => {
  const uri = fileStore.getDocumentUri("streamed");
  await fileStore.writeFile(uri, BYTES);

  const file = await fileStore.openForWriting(uri);
  await file.appendBytes(Uint8Array.of(8));
  await file.appendBytes(Uint8Array.of(9));
  await file.close();

  expect(await fileStore.readFile(uri)).toEqual(Uint8Array.of(8, 9));
});

it("reads from an offset to the end of the file", async () => {
  const uri = fileStore.getDocumentUri("ranged");
  await fileStore.writeFile(uri, BYTES);

  const file = await fileStore.openForReading(uri);

  expect(await file.readBytes(2, 10)).toEqual(Uint8Array.of(3, 4));
});

it("moves a file over an existing one", async () => {
  const [sourceUri, targetUri] = [fileStore.getCacheUri("source"), fileStore.getDocumentUri("target")];
  await fileStore.writeFile(sourceUri, BYTES);
  await fileStore.writeFile(targetUri, Uint8Array.of(9));

  await fileStore.moveFile(sourceUri, targetUri);

  expect(await fileStore.readFile(targetUri)).toEqual(BYTES);
  expect(await fileStore.getByteCount(sourceUri)).toBeNull();
});

it.each([
  ["deleteFile", undefined],
  ["deleteDirectory", undefined],
  ["listDirectory", []],
])("%s accepts a path that does not exist", async (method, expectedResult) => {
  expect(await fileStore[method](fileStore.getDocumentUri("missing"))).toEqual(expectedResult);
});
