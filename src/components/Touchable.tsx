import { NavigationContext } from "expo-router/react-navigation";
import { type ReactNode, use } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { HapticKind } from "@/services/services";
import { useServices } from "@/services/services-context";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button role, a pressed state, a disabled state and an optional haptic. */
export function Touchable({
  onPress,
  haptic,
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { playHaptic } = useServices();
  const navigation = use(NavigationContext);

  function handlePress(): void {
    // The second tap of a double tap can arrive after the first has navigated, and would navigate again.
    if (navigation && !navigation.isFocused()) return;
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.78, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
