import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "@/services/services-context";

interface StoredImageProps extends Pick<ImageProps, "contentFit" | "contentPosition"> {
  /** Relative to the documents directory. Null renders nothing. */
  path: string | null;
}

/** A decorative image that fills its parent. */
export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactNode {
  const { fileStore } = useServices();
  if (path === null) return null;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: fileStore.getDocumentUri(path) }}
      recyclingKey={path}
      {...imageProps}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
