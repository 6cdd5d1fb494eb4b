import type { ReactNode } from "react";
import { Keyboard, type StyleProp, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface FieldButtonProps {
  label: string;
  /** Null shows the placeholder. */
  value: string | null;
  placeholder?: string;
  /** Without an icon, a chevron marks the field as a picker. */
  icon?: IconName;
  isActive?: boolean;
  isInvalid?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  value,
  placeholder = "Choose",
  icon,
  isActive = false,
  isInvalid = false,
  onPress,
  style,
}: FieldButtonProps): ReactNode {
  const styles = useStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}, ${value ?? placeholder}`}
      onPress={openPicker}
      style={[styles.box, isActive && styles.activeBox, isInvalid && styles.invalidBox, style]}
    >
      {icon && <Icon name={icon} size={19} color="textSecondary" />}
      <AppText color={value === null ? "textSecondary" : "textPrimary"} style={styles.value}>
        {value ?? placeholder}
      </AppText>
      {!icon && <Icon name="chevron-down" size={15} color="textSecondary" style={styles.chevron} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: "transparent",
    backgroundColor: colors.inputBackground,
  },
  activeBox: { borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.negative },
  // With flexGrow, Yoga would measure the button as wide as its row, and wrap the next field.
  value: { flexShrink: 1 },
  chevron: { marginLeft: "auto" },
}));
