export interface ArchivePicker {
  /** Lets the user pick a file, and copies it to `targetUri`. Returns its name, or null when they cancel. */
  pickArchive(targetUri: string): Promise<string | null>;
}
