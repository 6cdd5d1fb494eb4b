import type { FileStore } from "@/services/file-store";

export type ImportFailureReason = "too-large" | "unreadable" | "no-space" | "not-picked" | "not-saved";

export const IMPORT_FAILURE_MESSAGES: Record<ImportFailureReason, string> = {
  "too-large": "That video is over 200 MB. Try a shorter clip.",
  unreadable: "That file couldn't be read. It may be damaged, or in a format this device can't open.",
  "no-space": "Your device is out of storage. Free up some space and try again.",
  "not-picked":
    "Nothing was added, because an item didn't load from your library. Check your connection, or try again without it.",
  "not-saved": "That didn't save. Please try again.",
};

export class ImportError extends Error {
  override name = "ImportError";

  constructor(
    readonly reason: ImportFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getImportErrorMessage(error: Error): string {
  return IMPORT_FAILURE_MESSAGES[error instanceof ImportError ? error.reason : "not-saved"];
}

/** Room for an encoded photo, its copy and the database's log. */
const MIN_FREE_BYTES = 30 * 1024 * 1024;

export async function isDiskFull(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFreeByteCount()) < MIN_FREE_BYTES;
}

/** Native libraries report a full disk each in their own words, so the free space decides. */
export async function getFailureReason(error: unknown, fileStore: FileStore): Promise<ImportFailureReason> {
  const reason = error instanceof ImportError ? error.reason : "not-saved";
  return reason !== "too-large" && (await isDiskFull(fileStore)) ? "no-space" : reason;
}
