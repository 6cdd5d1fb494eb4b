import { generateFileKey } from "@/crypto/file-key";
import { createKeyRing } from "@/crypto/key-ring";
import type { Database, Transaction } from "@/db/database";
import { setMediaPath } from "@/db/media";
import { protectMediaFiles } from "@/db/media-files";
import { findRecord, saveRecord } from "@/db/records";
import { isPlausibleCaptureTime } from "@/domain/capture-time";
import { toDeviceTime } from "@/domain/local-time";
import type { MediaType } from "@/domain/media";
import { getPlainPath, MEDIA_VARIANTS, type MediaVariant } from "@/domain/media-paths";
import type { PickedMedia } from "@/domain/picked-media";
import type { Services } from "@/services/services";

import { getFailureReason, type ImportFailureReason } from "./import-error";
import { discardPreparedMedia, type PreparedMedia, prepareMedia } from "./prepare-media";

export interface ImportResult {
  importedItems: { type: MediaType }[];
  failures: { picked: PickedMedia; reason: ImportFailureReason }[];
}

/**
 * Adds `prepared` to the journal and returns its profile's id. `resolveProfileId` runs in the row's transaction, so
 * it can create the profile. After a failure, an image's temporary files are intact for another attempt.
 */
export function storeMedia(
  database: Database,
  services: Services,
  { fields, captureTime, uris }: PreparedMedia,
  resolveProfileId: (transaction: Transaction) => Promise<string>,
): Promise<string> {
  const { fileStore } = services;
  const id = services.createId();
  const getPath = (variant: MediaVariant): string => getPlainPath({ id, ...fields }, variant);

  async function insertRow(transaction: Transaction, byteCount: number): Promise<string> {
    const { now } = transaction;
    const time = captureTime && isPlausibleCaptureTime(captureTime, now) ? captureTime : toDeviceTime(now);
    const profileId = await resolveProfileId(transaction);
    const fileKey = generateFileKey(services.cipher, id);
    await saveRecord(transaction, "media", id, {
      ...fields,
      profileId,
      byteCount,
      remoteKey: transaction.createId(),
      wrappedFileKey: await createKeyRing(database, services).wrapFileKey(transaction, fileKey),
      vaulted: false,
      capturedAt: time.timestamp,
      utcOffsetMinutes: time.utcOffsetMinutes,
      createdAt: now,
    });
    for (const variant of MEDIA_VARIANTS) await setMediaPath(transaction, id, variant, getPath(variant));
    return profileId;
  }

  return protectMediaFiles(database, async () => {
    try {
      const byteCount = (await fileStore.getByteCount(uris.original)) ?? 0;
      for (const variant of MEDIA_VARIANTS) {
        const targetUri = fileStore.getDocumentUri(getPath(variant));
        if (fields.type === "video") await fileStore.moveFile(uris[variant], targetUri);
        else await fileStore.copyFile(uris[variant], targetUri);
      }
      return await database.runTransaction((transaction) => insertRow(transaction, byteCount));
    } catch (error) {
      for (const variant of MEDIA_VARIANTS)
        await fileStore.deleteFile(fileStore.getDocumentUri(getPath(variant)));
      throw error;
    }
  });
}

interface ImportRequest {
  profileId: string;
  pickedItems: PickedMedia[];
  /** Called before each item. */
  onProgress?(finishedCount: number): void;
}

/** Imports one item at a time, so that a failure affects only that item. Leaves no temporary file. */
export async function importMedia(
  database: Database,
  services: Services,
  { profileId, pickedItems, onProgress }: ImportRequest,
): Promise<ImportResult> {
  async function verifyProfileId(transaction: Transaction): Promise<string> {
    if (await findRecord(transaction, "profiles", profileId)) return profileId;
    throw new Error(`profiles has no undeleted row with id ${profileId}`);
  }

  const result: ImportResult = { importedItems: [], failures: [] };
  for (const [index, picked] of pickedItems.entries()) {
    onProgress?.(index);
    let prepared: PreparedMedia | undefined;
    try {
      prepared = await prepareMedia(services, picked);
      await storeMedia(database, services, prepared, verifyProfileId);
      result.importedItems.push({ type: prepared.fields.type });
    } catch (error) {
      result.failures.push({ picked, reason: await getFailureReason(error, services.fileStore) });
    } finally {
      if (prepared) await discardPreparedMedia(services.fileStore, prepared);
    }
  }
  return result;
}
