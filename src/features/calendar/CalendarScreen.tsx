import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { type MonthContents, readMonthContents } from "@/db/calendar";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { type CalendarMonth, getMonthOfDay, getMonthRange, isDayInMonth } from "@/domain/calendar";
import { formatMonth } from "@/domain/date-format";
import type { LocalDay } from "@/domain/local-time";
import { formatCount } from "@/domain/text-format";
import { useToday } from "@/services/use-today";
import { SPACING, useIsTwoPane } from "@/theme/layout";

import { DayAgenda } from "./DayAgenda";
import { MonthAgenda } from "./MonthAgenda";
import { MonthCard } from "./MonthCard";

interface Selection {
  month: CalendarMonth;
  /** Null until the user taps a day of `month`. */
  day: LocalDay | null;
}

/** Returns today, or in another month its first day with a date, so that browsing shows something to read. */
function getDefaultDay({ month, days }: MonthContents, today: LocalDay): LocalDay {
  if (isDayInMonth(today, month)) return today;
  const daysWithDates = [...days].filter(([, { dates }]) => dates.length > 0).map(([day]) => day);
  return daysWithDates.sort()[0] ?? getMonthRange(month).firstDay;
}

function formatOverline({ month, dateCount }: MonthContents, today: LocalDay): string {
  const period = isDayInMonth(today, month) ? "this month" : `in ${formatMonth(month.month).slice(0, 3)}`;
  return `${dateCount === 0 ? "No dates" : formatCount(dateCount, "date")} ${period}`;
}

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const isTwoPane = useIsTwoPane();
  // Null follows today, also across midnight.
  const [selection, setSelection] = useState<Selection | null>(null);
  const month = selection?.month ?? getMonthOfDay(today);
  const query = useDatabaseQuery(["monthContents", month], (reader) => readMonthContents(reader, month), {
    keepsPreviousData: true,
  });
  const selectedDay = selection?.day ?? (query.data ? getDefaultDay(query.data, today) : today);

  const addDate = (): void => router.push({ pathname: "/dates/new", params: { day: selectedDay } });

  return (
    <ScreenContainer
      isFullWidth={isTwoPane}
      header={
        <ScreenHeader
          overline={query.data ? formatOverline(query.data, today) : "Your dates"}
          title="Calendar"
        >
          {selectedDay !== today && <Chip label="Today" onPress={() => setSelection(null)} />}
          <IconButton variant="primary" icon="add" label="Add a date" onPress={addDate} />
        </ScreenHeader>
      }
    >
      <QueryContent query={query}>
        {(contents) => (
          <View style={isTwoPane ? styles.twoPanes : styles.stack}>
            <View style={isTwoPane && styles.monthPane}>
              <MonthCard
                contents={contents}
                selectedDay={selectedDay}
                today={today}
                onSelectDay={(day) => setSelection({ month: getMonthOfDay(day), day })}
                onSelectMonth={(newMonth) => setSelection({ month: newMonth, day: null })}
              />
            </View>
            <View style={[styles.stack, isTwoPane && styles.agendaPane]}>
              <DayAgenda
                day={selectedDay}
                today={today}
                birthdays={contents.days.get(selectedDay)?.birthdays ?? []}
                onAddDate={addDate}
              />
              {isTwoPane && <MonthAgenda month={contents.month} excludedDay={selectedDay} today={today} />}
            </View>
          </View>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  twoPanes: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.screenEdge },
  monthPane: { flex: 4 },
  agendaPane: { flex: 3 },
});
