import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay, formatTime } from "@/domain/date-format";
import { getLocalDay, getTimeOfDay, splitLocalDay, toDeviceTime, type ZonedTime } from "@/domain/local-time";
import { useServices } from "@/services/services-context";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { useToday } from "@/services/use-today";
import { SPACING } from "@/theme/layout";

import { useIsCallScreenShown } from "./call-screen-context";
import { FieldButton } from "./FieldButton";
import { FieldError } from "./FieldError";

interface DateTimeFieldProps {
  /** Shown as the wall-clock time at which it was entered. */
  value: ZonedTime;
  /** Receives the chosen wall-clock time in the device's time zone. */
  onChange(value: ZonedTime): void;
  isDayOnly?: boolean;
  errorMessage?: string;
}

type PickerMode = "date" | "time";

export function DateTimeField({
  value,
  onChange,
  isDayOnly = false,
  errorMessage,
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useRegionalFormats();
  const today = useToday();
  const isCallScreenShown = useIsCallScreenShown();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  const { year, month, day } = splitLocalDay(getLocalDay(value));
  const { hour, minute } = getTimeOfDay(value);
  const togglePicker = (mode: PickerMode): void => setOpenMode(openMode === mode ? null : mode);

  return (
    <View style={styles.field}>
      <View style={styles.buttons}>
        <FieldButton
          label="Day"
          icon="calendar-outline"
          value={formatDay(getLocalDay(value), today, "medium")}
          isActive={openMode === "date"}
          onPress={() => togglePicker("date")}
          style={styles.dayButton}
        />
        {!isDayOnly && (
          <FieldButton
            label="Time"
            icon="time-outline"
            value={formatTime(value, uses24HourClock)}
            isActive={openMode === "time"}
            onPress={() => togglePicker("time")}
            style={styles.timeButton}
          />
        )}
      </View>
      {openMode && !isCallScreenShown && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={new Date(year, month - 1, day, hour, minute)}
          onChange={(chosenTime) => onChange(toDeviceTime(chosenTime.getTime()))}
          onClose={() => setOpenMode(null)}
        />
      )}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  dayButton: { flexGrow: 8, maxWidth: "100%" },
  timeButton: { flexGrow: 1 },
});
