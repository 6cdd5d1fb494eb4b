import type { ReactNode } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE, RADII } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  /** For a label that makes no sense when read aloud alone. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  /** "radio" and "checkbox" announce `isSelected` as checked. */
  role?: "button" | "radio" | "checkbox";
  trailingIcon?: IconName;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected = false,
  role = "button",
  trailingIcon,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? "buttonText" : "textPrimary";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isSelected && <GradientFill colors={colors.buttonBackground} borderRadius={RADII.round} />}
        <AppText variant="caption" weight="medium" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 7 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 13,
    borderRadius: RADII.round,
    backgroundColor: colors.inputBackground,
  },
  selectedChip: { backgroundColor: colors.buttonBackground[1] },
}));
