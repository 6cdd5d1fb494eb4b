import { deleteSecretsExcept } from "@/crypto/secret-storage";
import { isEncryptedPath, MEDIA_DIRECTORY } from "@/domain/media-paths";
import type { Services } from "@/services/services";

import { addPreviewAction } from "./control-panel";

/** Adds the actions that simulate a restored phone and storage corruption. */
export function addEncryptionActions({
  fileStore,
  secureStore,
}: Pick<Services, "fileStore" | "secureStore">): void {
  addPreviewAction("Delete the root secret", () => deleteSecretsExcept(secureStore, null));
  addPreviewAction("Corrupt encrypted files", async () => {
    for (const { name } of await fileStore.listDirectory(fileStore.getDocumentUri(MEDIA_DIRECTORY))) {
      const uri = fileStore.getDocumentUri(`${MEDIA_DIRECTORY}/${name}`);
      if (isEncryptedPath(name))
        await fileStore.writeFile(uri, (await fileStore.readFile(uri)).subarray(0, -1));
    }
  });
}
