import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { SectionHeader } from "@/components/SectionHeader";
import { listDatesInRange } from "@/db/date-summaries";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { BirthdayOccurrence } from "@/domain/calendar";
import { formatDay } from "@/domain/date-format";
import type { LocalDay } from "@/domain/local-time";
import { BirthdayRow } from "@/features/dates/BirthdayRow";
import { DateRow } from "@/features/dates/DateRow";
import { MemoriesStrip } from "@/features/media/MemoriesStrip";

interface DayAgendaProps {
  day: LocalDay;
  today: LocalDay;
  birthdays: BirthdayOccurrence[];
  onAddDate(): void;
}

/** The dates, birthdays and memories of one day. */
export function DayAgenda({ day, today, birthdays, onAddDate }: DayAgendaProps): ReactNode {
  const query = useDatabaseQuery(
    ["dayDates", day],
    (reader) => listDatesInRange(reader, { firstDay: day, lastDay: day }),
    {
      keepsPreviousData: true,
    },
  );
  const isPast = day < today;

  return (
    <>
      <SectionHeader title={formatDay(day, today, "long")} detail={day === today ? "Today" : undefined} />
      {birthdays.length > 0 && (
        <ListCard>
          {birthdays.map((birthday) => (
            <BirthdayRow key={birthday.person.id} birthday={birthday} today={today} />
          ))}
        </ListCard>
      )}
      <QueryContent query={query}>
        {(dates) => (
          <ListCard>
            {dates.map((date) => (
              <DateRow key={date.id} date={date} today={today} groupedBy="day" />
            ))}
            {dates.length === 0 && (
              <ListRow
                icon="add"
                title={isPast ? "Log a date" : "Plan a date"}
                subtitle={isPast ? "No dates on this day" : "Nothing planned yet"}
                onPress={onAddDate}
              />
            )}
          </ListCard>
        )}
      </QueryContent>
      <MemoriesStrip day={day} />
    </>
  );
}
