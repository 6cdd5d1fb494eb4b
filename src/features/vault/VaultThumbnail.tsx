import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { KeyRing } from "@/crypto/key-ring";
import type { StoredMedia } from "@/db/media";

import { useDecryptedFile } from "./use-decrypted-file";

interface VaultThumbnailProps {
  /** Shared between thumbnails, so that the keychain is read once. */
  keyRing: KeyRing;
  item: StoredMedia;
  contentFit?: ImageContentFit;
}

/** A decorative image that fills its parent. */
export function VaultThumbnail({ keyRing, item, contentFit }: VaultThumbnailProps): ReactNode {
  const file = useDecryptedFile(keyRing, item, "thumbnail");
  if (file.status !== "ready") return null;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: file.uri }}
      contentFit={contentFit}
      cachePolicy="none"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
