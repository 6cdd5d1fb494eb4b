import type { FileStore } from "@/services/file-store";
import type { Sharing } from "@/services/sharing";

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement("a"), { href: URL.createObjectURL(blob), download: fileName }).click();
}

/** Downloads what a phone would hand to the share sheet. */
export function createBrowserSharing(fileStore: FileStore): Sharing {
  return {
    async shareFile(uri, { mimeType }) {
      const bytes = await fileStore.readFile(uri);
      downloadBlob(new Blob([bytes.slice()], { type: mimeType }), uri.slice(uri.lastIndexOf("/") + 1));
    },
    shareText: async (text) => downloadBlob(new Blob([text], { type: "text/plain" }), "shared-text.txt"),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
