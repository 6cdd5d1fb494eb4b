import type { Reader, Transaction } from "./database";
import { VISIBLE_MEDIA_SQL } from "./media";
import { insertRecord } from "./records";

export interface LabeledPhoto {
  profileId: string;
  /** The relative path of the best local copy, or null when this device has none. */
  path: string | null;
  labels: { id: string; text: string }[];
}

/** Returns null for a photo that is vaulted or deleted. Its label rows stay, so read them only through here. */
export async function readLabeledPhoto(reader: Reader, mediaId: string): Promise<LabeledPhoto | null> {
  const [photo] = await reader.selectRows<Omit<LabeledPhoto, "labels">>(
    `SELECT item.profileId, coalesce(item.localUri, item.thumbnailUri) AS path
     FROM (${VISIBLE_MEDIA_SQL}) AS item JOIN profiles ON profiles.id = item.profileId
     WHERE item.id = ? AND item.type = 'photo' AND profiles.deletedAt IS NULL`,
    [mediaId],
  );
  if (!photo) return null;
  return {
    ...photo,
    labels: await reader.selectRows(
      "SELECT id, text FROM photo_labels WHERE mediaId = ? AND deletedAt IS NULL ORDER BY text, id",
      [mediaId],
    ),
  };
}

/** Adds the labels that the photo lacks, and returns their count. Throws when the photo is vaulted or deleted. */
export async function addPhotoLabels(
  transaction: Transaction,
  mediaId: string,
  texts: string[],
): Promise<number> {
  const photo = await readLabeledPhoto(transaction, mediaId);
  if (!photo) throw new Error(`media has no visible photo with id ${mediaId}`);

  const newTexts = texts.filter((text) => !photo.labels.some((label) => label.text === text));
  for (const text of newTexts) {
    await insertRecord(transaction, "photo_labels", { profileId: photo.profileId, mediaId, text });
  }
  return newTexts.length;
}
