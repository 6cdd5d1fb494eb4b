import fs from "node:fs";
import path from "node:path";

import { decryptChunks } from "@/crypto/file-encryption";
import { generateFileKey } from "@/crypto/file-key";
import { createKeyRing } from "@/crypto/key-ring";
import { setMediaVaulted } from "@/crypto/vault-moves";
import type { Database } from "@/db/database";
import { updateWrappedKey } from "@/db/file-keys";
import { selectStoredMedia } from "@/db/media";
import { openDatabase } from "@/db/open-database";
import { writeSetting } from "@/db/settings";
import { VAULT_INTRODUCED_SECRET_SETTING } from "@/domain/key-state";
import { isEncryptedPath, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";

import { createFakeServices, type FakeServices } from "../fakes/services";
import { addProfile } from "./journal";
import { addMediaWithFiles } from "./media";

interface Device {
  database: Database;
  services: FakeServices;
}

type MediaOverrides = Parameters<typeof addMediaWithFiles>[2];

/** A device with one profile, for tests that render nothing. */
export async function createVaultDevice() {
  const services = createFakeServices();
  const database = await openDatabase(services);
  return {
    services,
    database,
    keyRing: createKeyRing(database, services),
    profileId: await addProfile(database),
  };
}

/** Adds an ordinary item with its files and a real file key. */
export async function addKeyedMedia(
  { database, services }: Device,
  profileId: string,
  overrides?: MediaOverrides,
) {
  const item = await addMediaWithFiles({ database, fileStore: services.fileStore }, profileId, overrides);
  const fileKey = generateFileKey(services.cipher, item.id);
  await database.runTransaction(async (transaction) =>
    updateWrappedKey(
      transaction,
      item.id,
      await createKeyRing(database, services).wrapFileKey(transaction, fileKey),
    ),
  );
  return item;
}

/** Completes the Vault's first use, and returns the root secret. */
export async function setUpVault({ database, services }: Device) {
  const secret = await createKeyRing(database, services).ensureRootSecret();
  await database.runTransaction((transaction) =>
    writeSetting(transaction, VAULT_INTRODUCED_SECRET_SETTING, secret.id),
  );
  return secret;
}

export async function addVaultedMedia(device: Device, profileId: string, overrides?: MediaOverrides) {
  await setUpVault(device);
  const item = await addKeyedMedia(device, profileId, overrides);
  await setMediaVaulted(device.database, device.services, item.id, true);
  return item;
}

/** Returns the contents of the file that an item's row names, decrypted when necessary. */
export async function readMediaBytes(
  { database, services }: Device,
  mediaId: string,
  variant: MediaVariant = "original",
) {
  const [media] = await selectStoredMedia(database, "WHERE id = ?", [mediaId]);
  const relativePath = media[PATH_COLUMNS[variant]];
  const sourceUri = services.fileStore.getDocumentUri(relativePath);
  if (!isEncryptedPath(relativePath)) return services.fileStore.readFile(sourceUri);

  const fileKey = await createKeyRing(database, services).readFileKey(mediaId);
  const chunks = [];
  for await (const chunk of decryptChunks(services, { sourceUri, fileKey, variant })) chunks.push(chunk);
  return Uint8Array.from(Buffer.concat(chunks));
}

const PREFIX_BYTE_COUNT = 64;

/** Returns the files in the documents and cache directories that hold the start of an item's original or thumbnail. */
export function findPlaintextFiles({ services }: Device, item: Record<MediaVariant, Uint8Array>) {
  const { rootDirectory } = services.fileStore;
  return fs.readdirSync(rootDirectory, { recursive: true, encoding: "utf8" }).filter((relativePath) => {
    const filePath = path.join(rootDirectory, relativePath);
    if (!fs.statSync(filePath).isFile()) return false;
    const contents = fs.readFileSync(filePath);
    return [item.original, item.thumbnail].some((bytes) =>
      contents.includes(Buffer.from(bytes.subarray(0, PREFIX_BYTE_COUNT))),
    );
  });
}
