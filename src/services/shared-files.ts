// A shared file is plaintext, so it stays in the cache directory only for as long as the receiving app may read it.
import type { Services } from "./services";

type SharedFileServices = Pick<Services, "clock" | "fileStore" | "sharing" | "sharedFileRetentionMs">;

/** Has one subdirectory per shared file, named by the time at which it was shared. */
const SHARED_FILE_DIRECTORY = "shared-files";

interface TemporaryFile {
  fileName: string;
  mimeType: string;
  uniformTypeId: string;
  writeFile(targetUri: string): Promise<void>;
}

/** A failure is ignored, because the next launch repeats the deletion. */
function scheduleDeletion(
  { fileStore }: SharedFileServices,
  subdirectoryName: string,
  delayMs: number,
): void {
  const uri = fileStore.getCacheUri(`${SHARED_FILE_DIRECTORY}/${subdirectoryName}`);
  setTimeout(() => void Promise.allSettled([fileStore.deleteDirectory(uri)]), delayMs);
}

/** Hands a new file to the share sheet, and deletes it `sharedFileRetentionMs` after the sheet has closed. */
export async function shareTemporaryFile(
  services: SharedFileServices,
  { fileName, writeFile, ...fileType }: TemporaryFile,
): Promise<void> {
  const subdirectoryName = String(services.clock.now());
  const uri = services.fileStore.getCacheUri(`${SHARED_FILE_DIRECTORY}/${subdirectoryName}/${fileName}`);
  try {
    await writeFile(uri);
    await services.sharing.shareFile(uri, fileType);
  } finally {
    scheduleDeletion(services, subdirectoryName, services.sharedFileRetentionMs);
  }
}

/** Call at launch. Each file that a terminated app left behind is deleted after the rest of its retention time. */
export async function rescheduleSharedFileDeletions(services: SharedFileServices): Promise<void> {
  const { fileStore, clock, sharedFileRetentionMs } = services;
  for (const { name } of await fileStore.listDirectory(fileStore.getCacheUri(SHARED_FILE_DIRECTORY))) {
    const ageMs = Math.abs(clock.now() - Number(name));
    scheduleDeletion(services, name, Math.max(0, sharedFileRetentionMs - ageMs));
  }
}

export function deleteSharedFiles({ fileStore }: SharedFileServices): Promise<void> {
  return fileStore.deleteDirectory(fileStore.getCacheUri(SHARED_FILE_DIRECTORY));
}
