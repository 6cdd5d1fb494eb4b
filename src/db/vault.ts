import type { Reader } from "./database";
import { selectStoredMedia, type StoredMedia } from "./media";

export interface VaultProfile {
  id: string;
  name: string;
}

export interface VaultContents {
  /** Most recently taken first. */
  items: StoredMedia[];
  /** The profiles that have an item, by name. */
  profiles: VaultProfile[];
}

export async function readVaultContents(reader: Reader): Promise<VaultContents> {
  return {
    items: await selectStoredMedia(
      reader,
      `WHERE vaulted = 1 AND deletedAt IS NULL AND profileId IN (SELECT id FROM profiles WHERE deletedAt IS NULL)
       ORDER BY capturedAt DESC, createdAt DESC, id`,
    ),
    profiles: await reader.selectRows(
      `SELECT id, name FROM profiles
       WHERE deletedAt IS NULL AND id IN (SELECT profileId FROM media WHERE vaulted = 1 AND deletedAt IS NULL)
       ORDER BY searchName, createdAt`,
    ),
  };
}

/** Returns the rows, deleted ones included, that have a file whose format contradicts `vaulted`. */
export async function listMismatchedMediaIds(reader: Reader): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM media
     WHERE (localUri LIKE '%.encrypted') != vaulted OR (thumbnailUri LIKE '%.encrypted') != vaulted`,
  );
  return rows.map(({ id }) => id);
}
