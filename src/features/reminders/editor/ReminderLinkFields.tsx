import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Avatar } from "@/components/Portrait";
import { QueryContent } from "@/components/QueryContent";
import { SelectField } from "@/components/SelectField";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { readReminderLinks } from "@/db/reminders";
import type { DateSummary } from "@/domain/date-entry";
import { formatDateStart } from "@/domain/date-text";
import type { ReminderFormValues } from "@/domain/reminder";
import { joinDetails } from "@/domain/text-format";
import { PersonPicker } from "@/features/people/PersonPicker";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { useToday } from "@/services/use-today";
import { SPACING } from "@/theme/layout";

/** Chooses the reminder's optional profile, and then optionally one of that profile's planned dates. */
export function ReminderLinkFields({
  control,
}: {
  control: Control<ReminderFormValues, unknown, ReminderFormValues>;
}): ReactNode {
  const { uses24HourClock } = useRegionalFormats();
  const today = useToday();
  const { field: profileField, formState } = useController({ control, name: "profileId" });
  const { field: dateField } = useController({ control, name: "dateId" });
  const storedDateId = formState.defaultValues?.dateId ?? null;
  const query = useDatabaseQuery(
    ["reminder-links", profileField.value, storedDateId],
    (reader) => readReminderLinks(reader, profileField.value, storedDateId),
    { keepsPreviousData: true },
  );

  function selectProfile(profileId: string | null): void {
    profileField.onChange(profileId);
    dateField.onChange(null);
  }

  function describeDate({ start, placeName }: DateSummary): string {
    return joinDetails([formatDateStart(start, today, uses24HourClock), placeName]);
  }

  return (
    <Card title="About someone? (optional)">
      <QueryContent query={query}>
        {(links) =>
          links === null ? (
            <PersonPicker onSelect={({ id }) => selectProfile(id)} />
          ) : (
            <>
              <View style={styles.person}>
                <Avatar person={links.person} />
                <AppText variant="subheading" style={styles.name}>
                  {links.person.name}
                </AppText>
                <IconButton
                  variant="filled"
                  icon="close"
                  label={`Remove ${links.person.name}`}
                  onPress={() => selectProfile(null)}
                />
              </View>
              {links.dates.length > 0 && (
                <SelectField
                  label="For a date"
                  options={[
                    { value: null, label: "No date" },
                    ...links.dates.map((date) => ({ value: date.id, label: describeDate(date) })),
                  ]}
                  value={dateField.value}
                  onChange={dateField.onChange}
                />
              )}
            </>
          )
        }
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  name: { flex: 1 },
});
