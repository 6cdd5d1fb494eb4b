import type { ReactNode } from "react";

import { MIN_TOUCH_SIZE } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";

import { GlassFill } from "./GlassFill";
import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** "glass" is for headers, "filled" and "plain" for cards and sheets. */
  variant?: "glass" | "primary" | "filled" | "plain";
  disabled?: boolean;
}

const RADIUS = MIN_TOUCH_SIZE / 2;

export function IconButton({
  icon,
  label,
  onPress,
  variant = "glass",
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      haptic="selection"
      onPress={onPress}
      style={[styles.button, styles[variant]]}
      pressedStyle={variant === "glass" ? styles.pressedGlass : undefined}
    >
      {variant === "glass" && <GlassFill borderRadius={RADIUS} />}
      {variant === "primary" && <GradientFill colors={colors.buttonBackground} borderRadius={RADIUS} />}
      <Icon name={icon} size={21} color={variant === "primary" ? "buttonText" : "textPrimary"} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  glass: { boxShadow: colors.cardShadow },
  pressedGlass: { transform: [{ scale: 0.9 }] },
  primary: { boxShadow: colors.raisedShadow },
  filled: { backgroundColor: colors.inputBackground },
  plain: {},
}));
