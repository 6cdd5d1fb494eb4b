import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import type { MediaItem } from "@/domain/media";

import { JournalVideo } from "./JournalVideo";
import { useMediaLabel } from "./use-media-label";
import { useViewer } from "./viewer-context";
import { ViewerMessage } from "./ViewerMessage";
import { ZoomableView } from "./zoom/ZoomableView";

interface MediaContentProps {
  item: MediaItem;
  /** The original, decrypted. */
  uri: string;
  /** Only the active page has a video player, and keeps its zoom. */
  isActive: boolean;
  cachePolicy: "memory" | "none";
  /** Shown until a photo has loaded, and in place of an inactive video. */
  placeholder?: ReactNode;
}

/** A viewer page: a zoomable photo, or a video. */
export function MediaContent({
  item,
  uri,
  isActive,
  cachePolicy,
  placeholder,
}: MediaContentProps): ReactNode {
  const { barInsets } = useViewer();
  const label = useMediaLabel(item);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ViewerMessage
        icon="alert-circle-outline"
        title={`This ${item.type} didn't open`}
        message="The file may be damaged, or in a format this device can't show."
      >
        <Button variant="secondary" label="Try again" onPress={() => setHasFailed(false)} />
      </ViewerMessage>
    );
  }
  if (item.type === "video") {
    return (
      <View style={[StyleSheet.absoluteFill, barInsets]}>
        {isActive ? <JournalVideo uri={uri} onError={() => setHasFailed(true)} /> : placeholder}
      </View>
    );
  }
  return (
    <ZoomableView contentSize={item} isActive={isActive}>
      {placeholder}
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit="contain"
        cachePolicy={cachePolicy}
        // Zooming needs every pixel, but a full bitmap for each neighbouring page would take 50 MB.
        allowDownscaling={!isActive}
        draggable={false}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}
