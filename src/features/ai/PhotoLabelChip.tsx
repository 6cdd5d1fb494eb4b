import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { COLORS, PORTRAIT_GRADIENTS } from "@/theme/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/layout";

interface PhotoLabelChipProps {
  text: string;
  /** Selects the color. */
  index: number;
  onRemove(): void;
}

const GRADIENTS = Object.values(PORTRAIT_GRADIENTS);

export function PhotoLabelChip({ text, index, onRemove }: PhotoLabelChipProps): ReactNode {
  const colors = GRADIENTS[index % GRADIENTS.length] ?? PORTRAIT_GRADIENTS.peach;
  return (
    <Touchable
      aria-label={`Remove badge ${text}`}
      haptic="selection"
      onPress={onRemove}
      style={styles.touchTarget}
    >
      <View style={styles.chip}>
        <GradientFill colors={colors} borderRadius={RADII.round} />
        <AppText variant="caption" weight="semibold" style={styles.foreground}>
          {text}
        </AppText>
        <Icon name="close" size={14} style={styles.foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  foreground: { color: COLORS.light.textPrimary },
});
