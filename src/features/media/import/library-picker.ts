import type { Database } from "@/db/database";
import { readSetting, writeSetting } from "@/db/settings";
import { IMPORT_CACHE_DIRECTORIES } from "@/domain/media-paths";
import { PICKER_PROFILE_ID_SETTING, type PickedMedia } from "@/domain/picked-media";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

import { ImportError, isDiskFull } from "./import-error";
import { importMedia, type ImportResult } from "./import-media";

async function listPickerCopies(fileStore: FileStore): Promise<string[]> {
  const entries = await fileStore.listDirectory(fileStore.getCacheUri(IMPORT_CACHE_DIRECTORIES.picker));
  return entries.map(({ name }) => fileStore.getCacheUri(`${IMPORT_CACHE_DIRECTORIES.picker}/${name}`));
}

/** Runs `pick`. One item that the system cannot copy fails the whole selection, so its other copies are deleted. */
export async function runPicker<Result>(
  { fileStore }: Services,
  pick: () => Promise<Result>,
): Promise<Result> {
  // These belong to an import that is still running.
  const earlierCopies = new Set(await listPickerCopies(fileStore));
  try {
    return await pick();
  } catch (error) {
    const reason = (await isDiskFull(fileStore)) ? "no-space" : "not-picked";
    for (const uri of await listPickerCopies(fileStore)) {
      if (!earlierCopies.has(uri)) await fileStore.deleteFile(uri);
    }
    throw new ImportError(reason, "The picker rejected the selection", { cause: error });
  }
}

function savePickerProfileId(database: Database, profileId: string | null): Promise<void> {
  return database.runTransaction((transaction) =>
    writeSetting(transaction, PICKER_PROFILE_ID_SETTING, profileId),
  );
}

/** Opens the library. `profileId` is null for a profile that does not exist yet. */
export function pickProfileMedia(
  database: Database,
  services: Services,
  profileId: string | null,
): Promise<PickedMedia[]> {
  return runPicker(services, async () => {
    await savePickerProfileId(database, profileId);
    return services.mediaPicker.pickMedia().finally(() => savePickerProfileId(database, null));
  });
}

/** Imports what the user chose if Android ended the app during `pickProfileMedia`. */
export async function importPendingSelection(
  database: Database,
  services: Services,
): Promise<ImportResult | null> {
  const profileId = await readSetting(database, PICKER_PROFILE_ID_SETTING);
  if (profileId === null) return null;

  await savePickerProfileId(database, null);
  const pickedItems = await services.mediaPicker.takePendingResult();
  return pickedItems.length > 0 ? importMedia(database, services, { profileId, pickedItems }) : null;
}
