// Stored data must stay readable, so these vectors never change. They were computed with node:crypto alone.
import { nodeCipher } from "@test/fakes/cipher";
import { createNodeFileStore } from "@test/fakes/file-store";

import { decryptFile } from "./file-encryption";
import { unwrapFileKey } from "./file-key";
import { deriveRootSecret } from "./root-secret";

const SECRET_BYTES = Uint8Array.from({ length: 20 }, (_, index) => index);
const WRAPPED_FILE_KEY = "BwcHBwcHBwcHBwcHgTVTzBLLplyW7Mvqllood0+dPa7e7ZKFKFrd4qh5uwnk+n2U/X1oziF/qqg6EbRG";
const ENCRYPTED_FILE = "Rk5ETAEHBwcHBwcHBwcHBwc4m/33BwWQiHcaVa2d2iqfxq8CRR5RLg==";
const SEALED_RECORD = "BwcHBwcHBwcHBwcH9OL9dYMLsVpUgZsJVxKtlHMKsg8VWVeK";

it("derives the version 1 id, recovery code and recovery token", async () => {
  expect(await deriveRootSecret(nodeCipher, SECRET_BYTES)).toMatchObject({
    id: "557255c7c4f24c267b33d8ff0754ba43ff25046df739923f93bbb6239dc38ac5",
    recoveryCode: "000G-40R4-0M30-E209-185G-R38E-1W81-24GK-WYQB",
    recoveryToken: "No+Eb8+gqkE30rZiwyeHYb1TAtMMnW6R5beEIAHVRK8=",
  });
});

it("derives the version 1 record key", async () => {
  const { recordKey } = await deriveRootSecret(nodeCipher, SECRET_BYTES);

  const plaintext = await recordKey.decryptBytes(Buffer.from(SEALED_RECORD, "base64"), new Uint8Array());

  expect(Buffer.from(plaintext).toString()).toBe("a record");
});

it("decrypts a version 1 file with its wrapped key", async () => {
  const fileStore = createNodeFileStore();
  const uris = { sourceUri: fileStore.getCacheUri("source"), targetUri: fileStore.getCacheUri("target") };
  await fileStore.writeFile(uris.sourceUri, Buffer.from(ENCRYPTED_FILE, "base64"));
  const fileKey = await unwrapFileKey(
    await deriveRootSecret(nodeCipher, SECRET_BYTES),
    "media-1",
    WRAPPED_FILE_KEY,
  );

  await decryptFile({ cipher: nodeCipher, fileStore }, { ...uris, fileKey, variant: "original" });

  expect(Buffer.from(await fileStore.readFile(uris.targetUri)).toString()).toBe("a photo");
});

it("does not unwrap a file key for another media id", async () => {
  const secret = await deriveRootSecret(nodeCipher, SECRET_BYTES);

  expect(await unwrapFileKey(secret, "media-2", WRAPPED_FILE_KEY)).toBeNull();
});
