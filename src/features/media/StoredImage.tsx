import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "@/services/services-context";

interface StoredImageProps {
  /** Relative to the documents directory. Null renders nothing. */
  path: string | null;
  contentFit?: ImageContentFit;
}

/** A decorative image that fills its parent. */
export function StoredImage({ path, contentFit }: StoredImageProps): ReactNode {
  const { fileStore } = useServices();
  if (path === null) return null;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: fileStore.getDocumentUri(path) }}
      recyclingKey={path}
      contentFit={contentFit}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
