import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";

import { AppText, type ForegroundColor } from "./AppText";
import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "destructive" | "plain";

interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has one primary button. */
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: "buttonText",
  secondary: "textPrimary",
  destructive: "negative",
  plain: "textSecondary",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      haptic="impact"
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {variant === "primary" && <GradientFill colors={colors.buttonBackground} borderRadius={RADII.round} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        color={labelColor}
        weight={variant === "plain" ? "medium" : "semibold"}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
  },
  primary: { backgroundColor: colors.buttonBackground[1], boxShadow: colors.raisedShadow },
  secondary: { backgroundColor: colors.inputBackground },
  destructive: { backgroundColor: colors.inputBackground },
  plain: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
}));
