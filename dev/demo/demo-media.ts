import { Asset } from "expo-asset";

import type { Database } from "@/db/database";
import { insertRecord } from "@/db/records";
import { normalizeSearchText } from "@/domain/search";
import type { Services } from "@/services/services";

const portraits = require.context("./portraits", false, /\.jpg$/);

// PENDING
export async function addDemoMedia(
  services: Services,
  database: Database,
  profileIdsByName: ReadonlyMap<string, string>,
): Promise<void> {
  for (const [name, profileId] of profileIdsByName) {
    const response = await fetch(Asset.fromModule(portraits(`./${normalizeSearchText(name)}-1.jpg`)).uri);
    const path = `media/${profileId}.jpg`;
    await services.fileStore.writeFile(
      services.fileStore.getDocumentUri(path),
      new Uint8Array(await response.arrayBuffer()),
    );
    await database.runTransaction(async (transaction) => {
      const id = await insertRecord(transaction, "media", {
        profileId,
        type: "photo",
        fileExtension: "jpg",
        byteCount: 0,
        width: 900,
        height: 900,
        durationMs: null,
        remoteKey: profileId,
        wrappedFileKey: "",
        vaulted: false,
        capturedAt: 0,
        utcOffsetMinutes: 0,
        createdAt: 0,
      });
      await transaction.writeRows("media", "UPDATE media SET localUri = ?, thumbnailUri = ? WHERE id = ?", [
        path,
        path,
        id,
      ]);
    });
  }
}
