import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PHOTO_COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface PhotoCaptionProps {
  text: string;
  icon?: IconName;
  /** The absolute position within the photo. */
  style: StyleProp<ViewStyle>;
}

/** A dark pill that stays readable on any photo. */
export function PhotoCaption({ text, icon, style }: PhotoCaptionProps): ReactNode {
  return (
    <View style={[styles.pill, style]}>
      {icon && <Icon name={icon} size={13} style={styles.icon} />}
      <AppText
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.round,
    backgroundColor: PHOTO_COLORS.labelBackground,
  },
  icon: { color: PHOTO_COLORS.text },
  text: { color: PHOTO_COLORS.text, fontSize: 12 },
});
