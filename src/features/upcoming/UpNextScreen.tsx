import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { readUpNext } from "@/db/up-next";
import { formatDay } from "@/domain/date-format";
import { getDeviceDay } from "@/domain/local-time";
import { BirthdayRow } from "@/features/dates/BirthdayRow";
import { ExpandableSection } from "@/features/dates/ExpandableSection";
import { DueRemindersSection } from "@/features/reminders/DueRemindersSection";
import { useNow } from "@/services/use-now";
import { SPACING, useIsTwoPane } from "@/theme/layout";

import { LaterDatesSection } from "./LaterDatesSection";
import { NextDateCard } from "./NextDateCard";
import { NoPlansCard } from "./NoPlansCard";
import { OverdueDatesSection } from "./OverdueDatesSection";

const INITIAL_OVERDUE_DATE_COUNT = 3;
const OVERDUE_PAGE_SIZE = 10;

export function UpNextScreen(): ReactNode {
  const now = useNow();
  const today = getDeviceDay(now);
  const isTwoPane = useIsTwoPane();
  const [maxOverdueDateCount, setMaxOverdueDateCount] = useState(INITIAL_OVERDUE_DATE_COUNT);
  const query = useDatabaseQuery(
    ["upNext", now, maxOverdueDateCount],
    (reader) => readUpNext(reader, now, maxOverdueDateCount),
    { keepsPreviousData: true },
  );
  const columnStyle = [styles.stack, isTwoPane && styles.column];

  return (
    <ScreenContainer
      isFullWidth={isTwoPane}
      header={
        <ScreenHeader overline={formatDay(today, today, "long")} title="Up next">
          <IconButton
            icon="notifications-outline"
            label="Reminders"
            onPress={() => router.push("/reminders")}
          />
        </ScreenHeader>
      }
    >
      <QueryContent query={query}>
        {({ nextDate, overdueDates, overdueDateCount, laterDates, laterDateCount, birthdays }) => (
          <View style={isTwoPane ? styles.columns : styles.stack}>
            <View style={columnStyle}>
              {nextDate ? <NextDateCard key={nextDate.id} date={nextDate} now={now} /> : <NoPlansCard />}
              <OverdueDatesSection
                dates={overdueDates}
                totalCount={overdueDateCount}
                today={today}
                onShowMore={() => setMaxOverdueDateCount(maxOverdueDateCount + OVERDUE_PAGE_SIZE)}
              />
            </View>
            <View style={columnStyle}>
              <DueRemindersSection />
              <LaterDatesSection dates={laterDates} totalCount={laterDateCount} today={today} />
              <ExpandableSection
                title="Birthdays"
                rows={birthdays.map((birthday) => (
                  <BirthdayRow key={birthday.person.id} birthday={birthday} today={today} />
                ))}
              />
            </View>
          </View>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.screenEdge },
  column: { flex: 1 },
});
