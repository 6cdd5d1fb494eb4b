import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Sheet } from "@/components/Sheet";
import { Touchable } from "@/components/Touchable";
import { countDatesByMonth } from "@/db/calendar";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { CalendarMonth } from "@/domain/calendar";
import { formatMonth } from "@/domain/date-format";
import { formatCount } from "@/domain/text-format";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";

import { PeriodStepper } from "./PeriodStepper";

interface MonthPickerSheetProps {
  selectedMonth: CalendarMonth;
  onSelect(month: CalendarMonth): void;
  onClose(): void;
}

const TILE_COUNT = 12;
const TILE_INDEXES = Array.from({ length: TILE_COUNT }, (_tile, index) => index);
/** A journal lies mostly in the past, so a page of years ends soon after the current one. */
const EARLIER_YEAR_COUNT = 9;

/** Shows the months of one year. Its title switches to a page of years. */
export function MonthPickerSheet({ selectedMonth, onSelect, onClose }: MonthPickerSheetProps): ReactNode {
  const styles = useStyles();
  const { data: dateCounts = [] } = useDatabaseQuery(["dateCountsByMonth"], countDatesByMonth);
  const [year, setYear] = useState(selectedMonth.year);
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const firstYear = year - EARLIER_YEAR_COUNT;

  function countDates(tileYear: number, tileMonth?: number): number {
    return dateCounts
      .filter((count) => count.year === tileYear && (tileMonth === undefined || count.month === tileMonth))
      .reduce((sum, { dateCount }) => sum + dateCount, 0);
  }

  function selectYear(newYear: number): void {
    setYear(newYear);
    setIsChoosingYear(false);
  }

  function selectMonth(month: number): void {
    onSelect({ year, month });
    onClose();
  }

  return (
    <Sheet title="Go to" onClose={onClose}>
      <PeriodStepper
        title={isChoosingYear ? `${firstYear}–${firstYear + TILE_COUNT - 1}` : String(year)}
        titleHint={isChoosingYear ? "Shows the months" : "Chooses another year"}
        periodName={isChoosingYear ? "years" : "year"}
        onStep={(offset) => setYear(year + offset * (isChoosingYear ? TILE_COUNT : 1))}
        onPressTitle={() => setIsChoosingYear(!isChoosingYear)}
      />
      <View style={styles.tiles}>
        {TILE_INDEXES.map((index) =>
          isChoosingYear ? (
            <PeriodTile
              key={index}
              name={String(firstYear + index)}
              dateCount={countDates(firstYear + index)}
              isSelected={firstYear + index === selectedMonth.year}
              onPress={() => selectYear(firstYear + index)}
            />
          ) : (
            <PeriodTile
              key={index}
              name={formatMonth(index + 1)}
              shortName={formatMonth(index + 1).slice(0, 3)}
              dateCount={countDates(year, index + 1)}
              isSelected={year === selectedMonth.year && index + 1 === selectedMonth.month}
              onPress={() => selectMonth(index + 1)}
            />
          ),
        )}
      </View>
    </Sheet>
  );
}

interface PeriodTileProps {
  name: string;
  shortName?: string;
  dateCount: number;
  isSelected: boolean;
  onPress(): void;
}

function PeriodTile({ name, shortName = name, dateCount, isSelected, onPress }: PeriodTileProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const countText = formatCount(dateCount, "date");
  return (
    <Touchable
      aria-label={`${name}, ${countText}`}
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.tile}
    >
      {isSelected && <GradientFill colors={colors.buttonBackground} borderRadius={RADII.field} />}
      <AppText variant="subheading" color={isSelected ? "buttonText" : "textPrimary"}>
        {shortName}
      </AppText>
      {dateCount > 0 && (
        <AppText
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.4}
          color={isSelected ? "buttonText" : "textSecondary"}
        >
          {countText}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    backgroundColor: colors.inputBackground,
  },
}));
