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

function getEmptyDayTexts(day: LocalDay, today: LocalDay): { title: string; subtitle: string } {
  if (day < today) return { title: "Log a date", subtitle: "No dates on this day" };
  if (day > today) return { title: "Plan a date", subtitle: "Nothing planned yet" };
  return { title: "Plan or log a date", subtitle: "No dates today" };
}

/** The dates, birthdays and memories of one day. */
export function DayAgenda({ day, today, birthdays, onAddDate }: DayAgendaProps): ReactNode {
  const query = useDatabaseQuery(
    ["dayDates", day],
    (reader) => listDatesInRange(reader, { firstDay: day, lastDay: day }),
    { keepsPreviousData: true },
  );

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
              <ListRow icon="add" {...getEmptyDayTexts(day, today)} onPress={onAddDate} />
            )}
          </ListCard>
        )}
      </QueryContent>
      <MemoriesStrip day={day} />
    </>
  );
}
