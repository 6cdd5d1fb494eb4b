import { useEffect, useState } from "react";

import { decryptFile } from "@/crypto/file-encryption";
import type { KeyRing } from "@/crypto/key-ring";
import type { StoredMedia } from "@/db/media";
import { isEncryptedPath, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";
import { useServices } from "@/services/services-context";

/** Holds every decrypted Vault file. Relative to the cache directory. */
export const DECRYPTED_DIRECTORY = "vault";

export type DecryptedFile =
  | { status: "absent" }
  | { status: "decrypting"; writtenByteCount: number }
  | { status: "ready"; uri: string }
  | { status: "failed"; error: unknown };

/**
 * Decrypts one file to the cache for as long as the caller is mounted. Locking the Vault unmounts every caller, which
 * deletes every decrypted file.
 */
export function useDecryptedFile(keyRing: KeyRing, item: StoredMedia, variant: MediaVariant): DecryptedFile {
  const services = useServices();
  const { id: mediaId, [PATH_COLUMNS[variant]]: path } = item;
  const fileExtension = variant === "original" ? item.fileExtension : "jpg";
  // A recycled list cell gets another item before the effect runs, so the state names its path.
  const [state, setState] = useState<{ path: string; file: DecryptedFile } | null>(null);

  useEffect(() => {
    if (path === null || !isEncryptedPath(path)) return;
    const { fileStore, createId } = services;
    const abortController = new AbortController();
    const { signal } = abortController;
    const sourceUri = fileStore.getDocumentUri(path);
    const targetUri = fileStore.getCacheUri(`${DECRYPTED_DIRECTORY}/${createId()}.${fileExtension}`);

    const reportFile = (file: DecryptedFile): void => {
      if (!signal.aborted) setState({ path, file });
    };
    const onProgress = (writtenByteCount: number): void =>
      reportFile({ status: "decrypting", writtenByteCount });
    const decryption = keyRing
      .readFileKey(mediaId)
      .then((fileKey) =>
        decryptFile(services, { sourceUri, targetUri, fileKey, variant, signal, onProgress }),
      )
      .then(
        () => reportFile({ status: "ready", uri: targetUri }),
        (error: unknown) => reportFile({ status: "failed", error }),
      );

    return () => {
      abortController.abort();
      setState(null);
      void decryption.then(() => fileStore.deleteFile(targetUri));
    };
  }, [fileExtension, keyRing, mediaId, path, services, variant]);

  if (path === null) return { status: "absent" };
  // A move made on another device leaves plaintext here until `reconcileVaultFiles` has run.
  if (!isEncryptedPath(path)) return { status: "ready", uri: services.fileStore.getDocumentUri(path) };
  return state?.path === path ? state.file : { status: "decrypting", writtenByteCount: 0 };
}
