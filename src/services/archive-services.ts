import type { ArchivePicker } from "./archive-picker";

export interface ArchiveServices {
  archivePicker: ArchivePicker;
  /** How long after the share sheet has closed the receiving app may still open a shared file. */
  sharedFileRetentionMs: number;
}
