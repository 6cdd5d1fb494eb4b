import type { ReactNode } from "react";

import { listDatesInRange } from "@/db/date-summaries";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { type CalendarMonth, getMonthRange } from "@/domain/calendar";
import { formatMonth } from "@/domain/date-format";
import { getLocalDay, type LocalDay } from "@/domain/local-time";
import { DateRow } from "@/features/dates/DateRow";
import { ExpandableSection } from "@/features/dates/ExpandableSection";

interface MonthAgendaProps {
  month: CalendarMonth;
  excludedDay: LocalDay;
  today: LocalDay;
}

/** The month's other dates, which a two-pane layout has room for. */
export function MonthAgenda({ month, excludedDay, today }: MonthAgendaProps): ReactNode {
  const { data: dates = [] } = useDatabaseQuery(
    ["monthDates", month],
    (reader) => listDatesInRange(reader, getMonthRange(month)),
    { keepsPreviousData: true },
  );
  return (
    <ExpandableSection
      title={`Also in ${formatMonth(month.month)}`}
      rows={dates
        .filter(({ start }) => getLocalDay(start) !== excludedDay)
        .map((date) => (
          <DateRow key={date.id} date={date} today={today} groupedBy="month" />
        ))}
    />
  );
}
