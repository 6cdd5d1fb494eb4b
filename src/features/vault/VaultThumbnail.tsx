import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { KeyRing } from "@/crypto/key-ring";
import type { StoredMedia } from "@/db/media";

import { useDecryptedFile } from "./use-decrypted-file";

interface VaultThumbnailProps extends Pick<ImageProps, "contentFit" | "contentPosition"> {
  /** Shared between thumbnails, so that the keychain is read once. */
  keyRing: KeyRing;
  item: StoredMedia;
}

/** A decorative image that fills its parent. */
export function VaultThumbnail({ keyRing, item, ...imageProps }: VaultThumbnailProps): ReactNode {
  const file = useDecryptedFile(keyRing, item, "thumbnail");
  if (file.status !== "ready") return null;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: file.uri }}
      {...imageProps}
      cachePolicy="none"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
