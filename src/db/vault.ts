import { ENCRYPTED_SUFFIX } from "@/domain/media-paths";

import type { Reader } from "./database";
import { selectStoredMedia, type StoredMedia } from "./media";

export type FileFormat = "plain" | "encrypted";

export interface VaultProfile {
  id: string;
  name: string;
}

export interface VaultContents {
  /** Most recently taken first. */
  items: StoredMedia[];
  profiles: VaultProfile[];
}

/** `profiles` starts with `firstProfileId`, even when it has no item. Those that have one follow by name. */
export async function readVaultContents(
  reader: Reader,
  firstProfileId: string | null,
): Promise<VaultContents> {
  return {
    items: await selectStoredMedia(
      reader,
      `WHERE vaulted = 1 AND deletedAt IS NULL AND profileId IN (SELECT id FROM profiles WHERE deletedAt IS NULL)
       ORDER BY capturedAt DESC, createdAt DESC, id`,
    ),
    profiles: await reader.selectRows(
      `SELECT id, name FROM profiles
       WHERE deletedAt IS NULL
         AND (id = ? OR id IN (SELECT profileId FROM media WHERE vaulted = 1 AND deletedAt IS NULL))
       ORDER BY id IS NOT ?, searchName, createdAt`,
      [firstProfileId, firstProfileId],
    ),
  };
}

// A deleted item can still be restored, so it is encrypted rather than removed. Until its deletion has synced it
// keeps either format (NULL), which makes Undo immediate.
const REQUIRES_ENCRYPTION_SQL =
  "CASE WHEN vaulted THEN 1 WHEN deletedAt IS NULL THEN 0 WHEN NOT isDirty THEN 1 END";

/** Returns the items that have a file in another format than their row requires. */
export async function listMismatchedMediaIds(reader: Reader): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id, ${REQUIRES_ENCRYPTION_SQL} AS requiresEncryption FROM media
     WHERE (localUri GLOB '*${ENCRYPTED_SUFFIX}') != requiresEncryption
        OR (thumbnailUri GLOB '*${ENCRYPTED_SUFFIX}') != requiresEncryption`,
  );
  return rows.map(({ id }) => id);
}

/** Returns null when the row allows either format, or no longer exists. */
export async function findRequiredFormat(reader: Reader, mediaId: string): Promise<FileFormat | null> {
  const [row] = await reader.selectRows<{ requiresEncryption: 0 | 1 | null }>(
    `SELECT ${REQUIRES_ENCRYPTION_SQL} AS requiresEncryption FROM media WHERE id = ?`,
    [mediaId],
  );
  if (!row || row.requiresEncryption === null) return null;
  return row.requiresEncryption ? "encrypted" : "plain";
}
