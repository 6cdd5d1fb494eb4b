import { randomUUID } from "node:crypto";

import type { Database } from "@/db/database";
import { setMediaPath } from "@/db/media";
import { protectMediaFiles } from "@/db/media-files";
import { saveRecord } from "@/db/records";
import type { MediaFields } from "@/domain/media";
import { getPlainPath, MEDIA_VARIANTS, type MediaVariant } from "@/domain/media-paths";
import type { FileStore } from "@/services/file-store";

import { TEST_START_TIME } from "../fakes/clock";

/** Writes a row whose files are not on this device, and returns its id. */
export async function addMedia(
  database: Database,
  profileId: string,
  { id = randomUUID(), ...overrides }: Partial<MediaFields> & { id?: string } = {},
) {
  const isVideo = overrides.type === "video";
  await database.runTransaction((transaction) =>
    saveRecord(transaction, "media", id, {
      profileId,
      type: "photo",
      fileExtension: isVideo ? "mp4" : "jpg",
      byteCount: 1000,
      width: 900,
      height: 1200,
      durationMs: isVideo ? 12_000 : null,
      remoteKey: randomUUID(),
      wrappedFileKey: "",
      vaulted: false,
      capturedAt: TEST_START_TIME,
      utcOffsetMinutes: -480,
      createdAt: TEST_START_TIME,
      ...overrides,
    }),
  );
  return id;
}

/** Writes a row with a plain original and thumbnail. By default each file has contents that no other file has. */
export async function addMediaWithFiles(
  { database, fileStore }: { database: Database; fileStore: FileStore },
  profileId: string,
  { original, thumbnail, ...overrides }: Partial<MediaFields & Record<MediaVariant, Uint8Array>> = {},
) {
  const id = randomUUID();
  const fileExtension = overrides.fileExtension ?? (overrides.type === "video" ? "mp4" : "jpg");
  const contents = {
    original: original ?? Uint8Array.from(Buffer.from(`original of ${id}`)),
    thumbnail: thumbnail ?? Uint8Array.from(Buffer.from(`thumbnail of ${id}`)),
  };
  await protectMediaFiles(database, async () => {
    await addMedia(database, profileId, { id, byteCount: contents.original.length, ...overrides });
    for (const variant of MEDIA_VARIANTS) {
      const path = getPlainPath({ id, fileExtension }, variant);
      await fileStore.writeFile(fileStore.getDocumentUri(path), contents[variant]);
      await database.runTransaction((transaction) => setMediaPath(transaction, id, variant, path));
    }
  });
  return { id, ...contents };
}
