import type { ArchivePicker } from "@/services/archive-picker";
import type { FileStore } from "@/services/file-store";

export interface FakeArchivePicker extends ArchivePicker {
  /** The bytes of the file that the user picks, or null when they cancel. */
  selection: Uint8Array | null;
}

export function createFakeArchivePicker(fileStore: FileStore): FakeArchivePicker {
  const picker: FakeArchivePicker = {
    selection: null,
    async pickArchive(targetUri) {
      if (!picker.selection) return null;
      await fileStore.writeFile(targetUri, picker.selection);
      return "Fondly-2027-01-08.zip";
    },
  };
  return picker;
}
