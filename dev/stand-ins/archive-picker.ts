import type { ArchivePicker } from "@/services/archive-picker";
import type { FileStore } from "@/services/file-store";

export function createBrowserArchivePicker(fileStore: FileStore): ArchivePicker {
  return {
    async pickArchive(targetUri) {
      const input = Object.assign(document.createElement("input"), { type: "file", accept: ".zip" });
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      if (!file) return null;
      await fileStore.writeFile(targetUri, new Uint8Array(await file.arrayBuffer()));
      return file.name;
    },
  };
}
