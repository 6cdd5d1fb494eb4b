import { randomUUID } from "node:crypto";

import { createTestDatabase } from "./database";
import { nodeCipher } from "./fakes/cipher";
import { createManualClock } from "./fakes/clock";
import { createNodeFileStore } from "./fakes/file-store";
import { createFakeSecureStore } from "./fakes/secure-store";

/** A device's database, files and keychain, for scripts: `createFakeServices` works only in Jest. */
export async function createStorageDevice(databasePath?: string) {
  const services = {
    clock: createManualClock(),
    createId: () => randomUUID(),
    cipher: nodeCipher,
    fileStore: createNodeFileStore(),
    secureStore: createFakeSecureStore(),
    screenPrivacy: { clearImageCaches: async () => {} },
  };
  return { services, database: await createTestDatabase({ clock: services.clock, filePath: databasePath }) };
}

export type StorageDevice = Awaited<ReturnType<typeof createStorageDevice>>;
