import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import type { MonthContents } from "@/db/calendar";
import {
  type CalendarMonth,
  DAYS_PER_WEEK,
  isDayInMonth,
  listMonthWeeks,
  shiftMonth,
} from "@/domain/calendar";
import { formatMonth } from "@/domain/date-format";
import type { LocalDay } from "@/domain/local-time";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";

import { DayCell } from "./DayCell";
import { MarkerLegend } from "./DayMarkers";
import { MonthPickerSheet } from "./MonthPickerSheet";
import { PeriodStepper } from "./PeriodStepper";
import { SwipePager } from "./SwipePager";

interface MonthCardProps {
  contents: MonthContents;
  selectedDay: LocalDay;
  today: LocalDay;
  onSelectDay(day: LocalDay): void;
  onSelectMonth(month: CalendarMonth): void;
}

const WEEKDAY_INITIALS = ["S", "M", "T", "W", "T", "F", "S"];

const CARD_PADDING = SPACING.md;
const CARD_BORDER_WIDTH = 1;
const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;

/** Returns the negative margins that keep a cell MIN_TOUCH_SIZE wide on a small phone. The card's padding goes first. */
function calculateMargins(windowWidth: number): { gridMargin: number; cardMargin: number } {
  const gridWidth = windowWidth - 2 * (SPACING.screenEdge + CARD_BORDER_WIDTH + CARD_PADDING);
  const totalMargin = Math.min(0, (gridWidth - MIN_GRID_WIDTH) / 2);
  const gridMargin = Math.max(totalMargin, CARD_BORDER_WIDTH - CARD_PADDING);
  return { gridMargin, cardMargin: Math.max(totalMargin - gridMargin, -SPACING.screenEdge) };
}

export function MonthCard({
  contents,
  selectedDay,
  today,
  onSelectDay,
  onSelectMonth,
}: MonthCardProps): ReactNode {
  const { firstWeekday } = useRegionalFormats();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { gridMargin, cardMargin } = calculateMargins(useWindowDimensions().width);
  const { month, days } = contents;

  const stepMonth = (monthOffset: number): void => onSelectMonth(shiftMonth(month, monthOffset));

  return (
    <Card style={[styles.card, { marginHorizontal: cardMargin }]}>
      <PeriodStepper
        title={`${formatMonth(month.month)} ${month.year}`}
        titleHint="Chooses another month or year"
        periodName="month"
        onStep={stepMonth}
        onPressTitle={() => setIsPickerOpen(true)}
      />
      <View style={[styles.grid, { marginHorizontal: gridMargin }]}>
        <View aria-hidden style={styles.week}>
          {WEEKDAY_INITIALS.map((_initial, index) => (
            <AppText key={index} variant="overline" align="center" style={styles.weekday}>
              {WEEKDAY_INITIALS[(firstWeekday + index) % DAYS_PER_WEEK]}
            </AppText>
          ))}
        </View>
        <SwipePager pageIndex={month.year * 12 + month.month} onSwipe={stepMonth}>
          {listMonthWeeks(month, firstWeekday).map((week) => (
            <View key={week[0]} style={styles.week}>
              {week.map((day) => (
                <DayCell
                  key={day}
                  day={day}
                  today={today}
                  contents={days.get(day)}
                  isInMonth={isDayInMonth(day, month)}
                  isSelected={day === selectedDay}
                  onPress={() => onSelectDay(day)}
                />
              ))}
            </View>
          ))}
        </SwipePager>
      </View>
      <Divider />
      <MarkerLegend days={[...days.values()]} />
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonth={month}
          onSelect={onSelectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: CARD_PADDING },
  grid: { gap: SPACING.sm },
  week: { flexDirection: "row" },
  weekday: { flex: 1, letterSpacing: 0 },
});
