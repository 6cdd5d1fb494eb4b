import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/theme/theme-context";

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  /** Omit when text beside the bar already gives the value. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible={!!label}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.textPrimary },
}));
