import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DateTimeField } from "@/components/DateTimeField";
import type { DateDetails } from "@/domain/date-entry";
import { type DateFormValues, EMPTY_PLACE, resolvePickedStart } from "@/domain/date-form";
import { formatUtcOffset } from "@/domain/date-text";
import { toDeviceTime, type ZonedTime } from "@/domain/local-time";
import { PlaceField } from "@/features/places/PlaceField";
import { SPACING } from "@/theme/layout";

import { ReminderField } from "./ReminderField";

interface ScheduleCardProps extends Pick<ViewProps, "onLayout"> {
  control: Control<DateFormValues, unknown, DateDetails>;
  /** Undefined for a new date. */
  storedStart: ZonedTime | undefined;
  onStartChange(start: ZonedTime): void;
}

/** The date's day, time, place and reminder. */
export function ScheduleCard({
  control,
  storedStart,
  onStartChange,
  onLayout,
}: ScheduleCardProps): ReactNode {
  const status = useWatch({ control, name: "status" });
  const start = useController({ control, name: "start", rules: { deps: ["reminderLeadMinutes"] } });
  const place = useController({ control, name: "place" });
  const reminder = useController({ control, name: "reminderLeadMinutes" });
  const { timestamp, utcOffsetMinutes } = start.field.value;

  function changeStart(pickedStart: ZonedTime): void {
    const newStart = storedStart ? resolvePickedStart(pickedStart, storedStart) : pickedStart;
    start.field.onChange(newStart);
    onStartChange(newStart);
  }

  return (
    <Card title="When and where" onLayout={onLayout}>
      <View style={styles.fields}>
        <DateTimeField
          value={start.field.value}
          onChange={changeStart}
          errorMessage={start.fieldState.error?.message}
        />
        {toDeviceTime(timestamp).utcOffsetMinutes !== utcOffsetMinutes && (
          <AppText variant="caption">
            Local time where you entered it ({formatUtcOffset(utcOffsetMinutes)}).
          </AppText>
        )}
        <PlaceField
          value={place.field.value ?? EMPTY_PLACE}
          onChange={(newPlace) => place.field.onChange(newPlace.name === "" ? null : newPlace)}
          errorMessage={place.formState.errors.place?.name?.message}
        />
        {status === "planned" && (
          <ReminderField
            leadMinutes={reminder.field.value}
            onChange={reminder.field.onChange}
            errorMessage={reminder.fieldState.error?.message}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });
