export type ArchiveErrorReason =
  | "foreign"
  | "truncated"
  | "corrupt"
  | "newer-version"
  | "unsafe-path"
  | "password-protected"
  | "unsupported-compression"
  | "multiple-journals"
  | "invalid-journal"
  | "invalid-record"
  | "missing-file"
  | "too-many-entries"
  | "journal-too-large"
  | "file-too-large"
  | "archive-too-large"
  | "excessive-compression";

/** The archive cannot be restored. `location` is the entry path or the JSON path at fault. */
export class ArchiveError extends Error {
  override name = "ArchiveError";

  constructor(
    readonly reason: ArchiveErrorReason,
    readonly location: string | null = null,
  ) {
    super(`The archive was refused with reason ${reason} at location ${location}`);
  }
}
