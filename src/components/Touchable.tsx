import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { HapticKind } from "@/services/services";
import { useServices } from "@/services/services-context";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button role, a pressed state, a disabled state and an optional haptic. */
export function Touchable({
  onPress,
  haptic,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { playHaptic } = useServices();

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.78, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
