import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import type { ArchivePicker } from "@/services/archive-picker";
import type { FileStore } from "@/services/file-store";
import { runSystemDialog } from "@/services/system-dialog";

// Android's document providers report a ZIP by any of these.
const ZIP_MIME_TYPES = [
  "application/zip",
  "application/x-zip-compressed",
  "application/x-zip",
  "application/octet-stream",
];

export function createArchivePicker(fileStore: FileStore): ArchivePicker {
  return {
    async pickArchive(targetUri) {
      // The picker's own copy blocks the main thread, and on iOS leaves a second copy in the temporary directory.
      const { assets } = await runSystemDialog(() =>
        getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: false }),
      );
      const asset = assets?.[0];
      if (!asset) return null;

      // iOS returns a private copy. Android returns a content URI of the user's own file.
      if (Platform.OS === "ios") await fileStore.moveFile(asset.uri, targetUri);
      else await fileStore.copyFile(asset.uri, targetUri);
      return asset.name;
    },
  };
}
