import { createKeyRing, MissingSecretError } from "@/crypto/key-ring";
import type { Database, Transaction } from "@/db/database";
import { setMediaPath, type StoredMedia } from "@/db/media";
import { deleteUnreferencedFiles, protectMediaFiles } from "@/db/media-files";
import type { RecordVersion } from "@/db/record-versions";
import { mergeJournal } from "@/db/restore-merge";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { PATH_COLUMNS } from "@/domain/media-paths";

import { ConcurrentChangeError } from "../concurrent-change-error";
import { countVaultItems } from "../journal-file";
import { assertNotAborted, type TaskOptions } from "../task-progress";
import type { Archive } from "./open-archive";
import {
  planStaging,
  readMediaById,
  type RestoreContext,
  type RestoreServices,
  type StagedItem,
  stageMedia,
} from "./stage-media";

/** Returns the item's version with this journal's keys. */
async function assignMediaKeys(
  { services, keyRing }: RestoreContext,
  transaction: Transaction,
  { version, storedMedia, newFileKey }: StagedItem,
  currentMedia: StoredMedia | undefined,
): Promise<RecordVersion<"media">> {
  if (currentMedia?.remoteKey !== storedMedia?.remoteKey) {
    throw new ConcurrentChangeError(`The remoteKey of media ${version.id} changed during staging`);
  }
  const fields = {
    ...version.fields,
    remoteKey: currentMedia?.remoteKey ?? services.createId(),
    wrappedFileKey: currentMedia?.wrappedFileKey ?? (await keyRing.wrapFileKey(transaction, newFileKey)),
    // A restore needs no authentication, so it must never move an item out of the Vault.
    vaulted: version.fields.vaulted || currentMedia?.vaulted === true,
  };
  return { ...version, fields };
}

async function commitRestore(
  context: RestoreContext,
  transaction: Transaction,
  items: StagedItem[],
): Promise<void> {
  const { fileStore } = context.services;
  const { journal } = context.archive;
  const mediaById = await readMediaById(transaction);

  const media: RecordVersion<"media">[] = [];
  for (const item of items)
    media.push(await assignMediaKeys(context, transaction, item, mediaById.get(item.version.id)));
  await mergeJournal(transaction, { ...journal, records: { ...journal.records, media } });

  for (const { version, storedMedia, files } of items) {
    for (const { variant, stagedUri, targetPath } of files) {
      const column = PATH_COLUMNS[variant];
      const wasDownloadedMeanwhile = mediaById.get(version.id)?.[column] !== storedMedia?.[column];
      if (wasDownloadedMeanwhile) continue;
      await fileStore.moveFile(stagedUri, fileStore.getDocumentUri(targetPath));
      await setMediaPath(transaction, version.id, variant, targetPath);
    }
  }
  await writeSetting(transaction, IS_ONBOARDED_SETTING, true);
}

/** Stages the files that this device lacks, then merges in one transaction. A rejection changes nothing. */
export async function restoreArchive(
  database: Database,
  services: RestoreServices,
  archive: Archive,
  options: TaskOptions = {},
): Promise<void> {
  const context = { services, archive, keyRing: createKeyRing(database, services) };
  // The Vault's unreadable files would count as present, and the export's copies would be skipped.
  const missingSecret = countVaultItems(archive.journal) > 0 && (await context.keyRing.findMissingSecret());
  if (missingSecret) throw new MissingSecretError(`The keychain lacks secret ${missingSecret.secretId}`);

  try {
    await protectMediaFiles(database, async () => {
      const items = await planStaging(context, database, options.signal);
      await stageMedia(context, items, options);
      await database.runTransaction(async (transaction) => {
        await commitRestore(context, transaction, items);
        assertNotAborted(options.signal);
      });
    });
  } finally {
    // A failed cleanup must not hide the result of the restore. The next launch repeats it.
    await Promise.allSettled([deleteUnreferencedFiles(database, services.fileStore)]);
  }
}
