import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { SectionHeader } from "@/components/SectionHeader";
import type { DateSummary } from "@/domain/date-entry";
import type { LocalDay } from "@/domain/local-time";
import { DateRow } from "@/features/dates/DateRow";

interface LaterDatesSectionProps {
  dates: DateSummary[];
  /** Includes the dates that only the calendar shows. */
  totalCount: number;
  today: LocalDay;
}

export function LaterDatesSection({ dates, totalCount, today }: LaterDatesSectionProps): ReactNode {
  if (dates.length === 0) return null;

  const hiddenCount = totalCount - dates.length;
  const calendarAction = {
    label: `${hiddenCount} more in Calendar`,
    onPress: () => router.navigate("/calendar"),
  };
  return (
    <>
      <SectionHeader title="Later dates" action={hiddenCount > 0 ? calendarAction : undefined} />
      <ListCard>
        {dates.map((date) => (
          <DateRow key={date.id} date={date} today={today} groupedBy="status" />
        ))}
      </ListCard>
    </>
  );
}
