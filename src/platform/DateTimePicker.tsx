import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";

import type { DateTimePickerProps } from "@/services/date-time-picker";
import { useTheme } from "@/theme/theme-context";

import { device } from "./device";

function InlinePicker({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={(_event, newValue) => onChange(newValue)}
      style={styles.inlinePicker}
    />
  );
}

function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: device.getRegionalFormats().uses24HourClock,
      onValueChange(_event, newValue) {
        onChange(newValue);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === "android" ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({
  // The native view sets its own width, which exceeds a card's on most iPhones. UIKit needs at least 280 points.
  inlinePicker: { alignSelf: "center", minWidth: 280, maxWidth: "100%" },
});
