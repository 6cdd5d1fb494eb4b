import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/Icon";
import { PhotoCaption } from "@/components/PhotoCaption";
import { Touchable } from "@/components/Touchable";
import type { MediaItem } from "@/domain/media";
import { formatDuration } from "@/domain/media-format";
import { PHOTO_COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";
import { MEDIA_COLORS } from "@/theme/media-colors";
import { createThemedStyles } from "@/theme/theme-context";

import { StoredImage } from "./StoredImage";
import { useMediaLabel } from "./use-media-label";

interface MediaTileProps {
  item: MediaItem;
  /** Shown in place of the item's stored thumbnail. */
  thumbnail?: ReactNode;
  /** Shown on the tile, and appended to its accessible name. */
  caption?: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A screenshot is recognizable by its title bar. */
export function getCropPosition({ type }: MediaItem): "top" | "center" {
  return type === "screenshot" ? "top" : "center";
}

export function MediaTile({
  item,
  thumbnail,
  caption,
  isSelected,
  onPress,
  onLongPress,
  style,
}: MediaTileProps): ReactNode {
  const styles = useStyles();
  const label = useMediaLabel(item);
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, style]}
    >
      <Icon
        name={item.thumbnailUri === null ? "cloud-outline" : "image-outline"}
        size={26}
        color="textDisabled"
      />
      {thumbnail === undefined ? (
        <StoredImage path={item.thumbnailUri} contentPosition={getCropPosition(item)} />
      ) : (
        <View style={StyleSheet.absoluteFill}>{thumbnail}</View>
      )}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionTint]} />}
      {item.durationMs === null ? (
        caption !== undefined && <PhotoCaption text={caption} style={styles.caption} />
      ) : (
        <PhotoCaption icon="play" text={formatDuration(item.durationMs)} style={styles.caption} />
      )}
      {isSelected !== undefined && (
        <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
          {isSelected && <Icon name="checkmark" size={17} style={styles.checkmark} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.photo,
    backgroundColor: colors.inputBackground,
  },
  selectionTint: { backgroundColor: MEDIA_COLORS.selectionTint },
  caption: { left: 6, bottom: 6, maxWidth: "88%" },
  checkbox: {
    position: "absolute",
    top: 7,
    right: 7,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 13,
    borderWidth: 2,
    borderColor: PHOTO_COLORS.text,
    backgroundColor: MEDIA_COLORS.selectionTint,
  },
  checkedCheckbox: { backgroundColor: PHOTO_COLORS.text },
  checkmark: { color: MEDIA_COLORS.backdrop },
}));
