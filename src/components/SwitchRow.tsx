import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useServices } from "@/services/services-context";
import { createThemedStyles } from "@/theme/theme-context";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB_TRAVEL = 20;

/** A `ListRow` that toggles as a whole. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { playHaptic } = useServices();
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function toggleValue(): void {
    playHaptic("selection");
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: 15, backgroundColor: colors.textDisabled },
  checkedTrack: { backgroundColor: colors.buttonBackground[0] },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: "white" },
  checkedThumb: { backgroundColor: colors.buttonText },
}));
