import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { useServices } from "@/services/services-context";
import { CALL_BUTTON_COLORS, type CallButtonVariant } from "@/theme/call-theme";
import { RADII, SPACING } from "@/theme/layout";

import { CallIcon, type CallIconName } from "./CallIcon";
import { CallText } from "./CallText";
import { useCallButtonSize } from "./use-call-button-size";

interface CallButtonProps {
  icon: CallIconName;
  label: string;
  variant?: CallButtonVariant;
  /** Makes the button a switch. */
  isOn?: boolean;
  /** Without it the button is dimmed, as on a real call that does not offer the feature. */
  onPress?(): void;
}

export function CallButton({
  icon,
  label,
  isOn,
  variant = isOn ? "on" : "off",
  onPress,
}: CallButtonProps): ReactNode {
  const colors = CALL_BUTTON_COLORS[useServices().handset.callScreenStyle][variant];
  const size = useCallButtonSize();
  const isPlain = variant === "plain";
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={styles.button}
    >
      {/* Yoga applies aspectRatio before maxWidth, so both on one view would draw an oval. */}
      <View style={[styles.circleBounds, { maxWidth: size }]}>
        <View style={!isPlain && [styles.circle, { backgroundColor: colors.background }]}>
          <CallIcon name={icon} size={isPlain ? 25 : size * 0.42} color={colors.icon} />
        </View>
      </View>
      <CallText size={14} numberOfLines={1}>
        {label}
      </CallText>
    </Touchable>
  );
}

/** Spreads buttons from edge to edge. */
export function CallButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.lg },
  button: { width: 88, flexShrink: 1, alignItems: "center", gap: SPACING.sm },
  circleBounds: { width: "100%", alignItems: "center" },
  circle: {
    width: "100%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
  },
});
