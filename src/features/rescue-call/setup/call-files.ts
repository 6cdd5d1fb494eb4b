import { updateCallChoices } from "@/db/call-choices";
import type { Database } from "@/db/database";
import { readSetting } from "@/db/settings";
import { CALL_CHOICES_SETTING, CALL_FILE_DIRECTORY } from "@/domain/call-choices";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

/** Enough to fill a phone's screen. */
const MAX_PHOTO_PIXEL_COUNT = 3_000_000;

/** Each file gets a new name, so that the stored choices stay valid until they are replaced. Returns its path. */
async function storeFile({ fileStore, createId }: Services, uri: string, extension: string): Promise<string> {
  const path = `${CALL_FILE_DIRECTORY}/${createId()}.${extension}`;
  await fileStore.moveFile(uri, fileStore.getDocumentUri(path));
  return path;
}

/** Lets the user pick a photo, and returns the path of its re-encoded copy, or null when they cancel. */
export async function importCallerPhoto(services: Services): Promise<string | null> {
  const pickedImage = await services.mediaPicker.pickImage();
  if (!pickedImage) return null;
  try {
    const { uri } = await services.mediaEncoder.encodeJpeg(pickedImage.uri, MAX_PHOTO_PIXEL_COUNT);
    return await storeFile(services, uri, "jpg");
  } finally {
    await services.fileStore.deleteFile(pickedImage.uri);
  }
}

/** Makes the temporary file at `uri` the chosen message. */
export async function saveRecording(
  database: Database,
  services: Services,
  { uri, durationMs }: { uri: string; durationMs: number },
): Promise<void> {
  const path = await storeFile(services, uri, "m4a");
  await database.runTransaction((transaction) =>
    updateCallChoices(transaction, { message: "recording", recording: { path, durationMs } }),
  );
  await deleteUnusedCallFiles(database, services.fileStore);
}

export async function deleteUnusedCallFiles(database: Database, fileStore: FileStore): Promise<void> {
  const { callerPhotoPath, recording } = await readSetting(database, CALL_CHOICES_SETTING);
  for (const { name } of await fileStore.listDirectory(fileStore.getDocumentUri(CALL_FILE_DIRECTORY))) {
    const path = `${CALL_FILE_DIRECTORY}/${name}`;
    if (path !== callerPhotoPath && path !== recording?.path)
      await fileStore.deleteFile(fileStore.getDocumentUri(path));
  }
}
