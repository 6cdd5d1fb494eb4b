import { nodeCipher } from "@test/fakes/cipher";
import { createNodeFileStore } from "@test/fakes/file-store";

import { CHUNK_BYTE_COUNT, CorruptFileError, decryptFile, encryptFile } from "./file-encryption";
import { generateFileKey } from "./file-key";

const HEADER_BYTE_COUNT = 5;
const SEALED_CHUNK_BYTE_COUNT = CHUNK_BYTE_COUNT + 28;

async function createEncryptedFile(byteCount) {
  const fileStore = createNodeFileStore();
  const services = { cipher: nodeCipher, fileStore };
  const plaintext = nodeCipher.createRandomBytes(byteCount);
  const decryption = {
    sourceUri: fileStore.getDocumentUri("encrypted"),
    targetUri: fileStore.getCacheUri("decrypted"),
    fileKey: generateFileKey(nodeCipher, "media-1"),
    variant: "original",
  };
  const plainUri = fileStore.getDocumentUri("plain");
  await fileStore.writeFile(plainUri, plaintext);
  await encryptFile(services, { ...decryption, sourceUri: plainUri, targetUri: decryption.sourceUri });
  const listOutputFiles = () => fileStore.listDirectory(fileStore.getCacheUri(""));
  return { services, fileStore, plaintext, decryption, listOutputFiles };
}

function splitEncryptedFile(bytes) {
  const chunks = [0, 1, 2].map((index) => {
    const offset = HEADER_BYTE_COUNT + index * SEALED_CHUNK_BYTE_COUNT;
    return bytes.subarray(offset, offset + SEALED_CHUNK_BYTE_COUNT);
  });
  return [bytes.subarray(0, HEADER_BYTE_COUNT), ...chunks];
}

const flipBit = (bytes, index) => bytes.with(index, bytes.at(index) ^ 1);

it.each([0, 1, CHUNK_BYTE_COUNT - 1, CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT + 1, 3 * CHUNK_BYTE_COUNT])(
  "decrypts an encrypted file of %i bytes",
  async (byteCount) => {
    const { services, fileStore, plaintext, decryption } = await createEncryptedFile(byteCount);

    await decryptFile(services, decryption);

    expect(Buffer.compare(await fileStore.readFile(decryption.targetUri), plaintext)).toBe(0);
  },
);

it.each([
  ["an unknown version", ([header, ...chunks]) => [flipBit(header, 4), ...chunks]],
  ["a modified nonce", ([header, first, ...rest]) => [header, flipBit(first, 0), ...rest]],
  ["modified ciphertext", ([header, first, second, third]) => [header, first, flipBit(second, 5000), third]],
  ["a modified tag", ([header, first, second, third]) => [header, first, second, flipBit(third, -1)]],
  ["reordered chunks", ([header, first, second, third]) => [header, second, first, third]],
  ["a repeated chunk", ([header, first, , third]) => [header, first, first, third]],
  ["a missing middle chunk", ([header, first, , third]) => [header, first, third]],
  ["a missing final chunk", (parts) => parts.slice(0, -1)],
  [
    "a truncated final chunk",
    ([header, first, second, third]) => [header, first, second, third.subarray(0, 10)],
  ],
  ["only its header", ([header]) => [header]],
  ["no bytes", () => []],
  ["an appended byte", (parts) => [...parts, Uint8Array.of(0)]],
])("rejects a file with %s, and leaves no output", async (_description, modifyParts) => {
  const { services, fileStore, decryption, listOutputFiles } = await createEncryptedFile(
    3 * CHUNK_BYTE_COUNT,
  );
  const parts = splitEncryptedFile(await fileStore.readFile(decryption.sourceUri));
  await fileStore.writeFile(decryption.sourceUri, Buffer.concat(modifyParts(parts)));

  await expect(decryptFile(services, decryption)).rejects.toThrow(CorruptFileError);
  expect(await listOutputFiles()).toEqual([]);
});

it.each([
  ["key", () => ({ fileKey: generateFileKey(nodeCipher, "media-1") })],
  ["media id", ({ fileKey }) => ({ fileKey: { ...fileKey, mediaId: "media-2" } })],
  ["variant", () => ({ variant: "thumbnail" })],
])("rejects a file that was encrypted for another %s", async (_description, getOverrides) => {
  const { services, decryption } = await createEncryptedFile(100);

  await expect(decryptFile(services, { ...decryption, ...getOverrides(decryption) })).rejects.toThrow(
    CorruptFileError,
  );
});

it("leaves no output when it is aborted after the first chunk", async () => {
  const { services, decryption, listOutputFiles } = await createEncryptedFile(2 * CHUNK_BYTE_COUNT);
  const abortController = new AbortController();

  const result = decryptFile(services, {
    ...decryption,
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });

  await expect(result).rejects.toThrow("aborted");
  expect(await listOutputFiles()).toEqual([]);
});
