import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { ListCard } from "@/components/ListCard";
import { SectionHeader } from "@/components/SectionHeader";
import { showToast } from "@/components/ToastHost";
import { setDateStatus } from "@/db/date-entries";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import type { DateSummary } from "@/domain/date-entry";
import type { LocalDay } from "@/domain/local-time";
import { DateRow } from "@/features/dates/DateRow";

interface OverdueDatesSectionProps {
  dates: DateSummary[];
  /** Includes the dates that are not loaded yet. */
  totalCount: number;
  today: LocalDay;
  onShowMore(): void;
}

/** Asks about each date that has started and is still marked as planned. */
export function OverdueDatesSection({
  dates,
  totalCount,
  today,
  onShowMore,
}: OverdueDatesSectionProps): ReactNode {
  const statusMutation = useDatabaseMutation(setDateStatus);
  const hasMoreDates = totalCount > dates.length;

  function cancelDate(dateId: string): void {
    const undoAction = { label: "Undo", onPress: () => statusMutation.mutate({ dateId, status: "planned" }) };
    statusMutation.mutate(
      { dateId, status: "cancelled" },
      { onSuccess: () => showToast({ message: "Marked as cancelled", action: undoAction }) },
    );
  }

  if (dates.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="How did it go?"
        detail={hasMoreDates ? `${dates.length} of ${totalCount}` : undefined}
      />
      {dates.map((date) => (
        <ListCard key={date.id}>
          <DateRow date={date} today={today} groupedBy="status" />
          <View style={styles.actions}>
            <ButtonRow>
              <Button
                label="Rate it"
                onPress={() => router.push(`/dates/${date.id}?status=done`)}
                style={styles.rateButton}
              />
              <Button variant="secondary" label="It didn't happen" onPress={() => cancelDate(date.id)} />
            </ButtonRow>
          </View>
        </ListCard>
      ))}
      {hasMoreDates && <Button variant="plain" label="Show earlier dates" onPress={onShowMore} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: 14 },
  // ListCard would clip the shadow.
  rateButton: { boxShadow: "none" },
});
