import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, type ForegroundColor } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Avatar } from "@/components/Portrait";
import { Touchable } from "@/components/Touchable";
import type { DayContents } from "@/domain/calendar";
import { dateStatusSchema } from "@/domain/date-entry";
import { formatDay } from "@/domain/date-format";
import { type LocalDay, splitLocalDay } from "@/domain/local-time";
import { formatCount } from "@/domain/text-format";
import { useIsTwoPane } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";

import { DayMarkers } from "./DayMarkers";

interface DayCellProps {
  day: LocalDay;
  today: LocalDay;
  /** Undefined for an empty day. */
  contents: DayContents | undefined;
  isInMonth: boolean;
  isSelected: boolean;
  onPress(): void;
}

const CELL_RADIUS = 14;
const AVATAR_SIZE = 28;
const MAX_AVATAR_COUNT = 2;

function describeContents({ dates, birthdays, memoryCount }: DayContents): string[] {
  const dateCounts = dateStatusSchema.options.flatMap((status) => {
    const dateCount = dates.filter((date) => date.status === status).length;
    return dateCount > 0 ? [formatCount(dateCount, `${status} date`)] : [];
  });
  return [
    ...dateCounts,
    ...birthdays.map(({ person }) => `${person.name}'s birthday`),
    ...(memoryCount > 0 ? [formatCount(memoryCount, "memory", "memories")] : []),
  ];
}

export function DayCell({ day, today, contents, isInMonth, isSelected, onPress }: DayCellProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLarge = useIsTwoPane();
  const unselectedColor: ForegroundColor = isInMonth ? "textPrimary" : "textSecondary";
  const people = contents ? [...contents.dates, ...contents.birthdays].map(({ person }) => person) : [];
  const labelParts = [
    formatDay(day, today, "long"),
    ...(day === today ? ["today"] : []),
    ...(contents ? describeContents(contents) : []),
  ];

  return (
    <Touchable
      aria-label={labelParts.join(", ")}
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.cell, isLarge && styles.largeCell]}>
        {isInMonth && <View style={[styles.fill, !contents && styles.emptyFill]} />}
        {day === today && <View style={[styles.fill, styles.todayOutline]} />}
        {isSelected && <GradientFill colors={colors.buttonBackground} borderRadius={CELL_RADIUS} />}
        <AppText
          variant={isLarge ? "subheading" : "body"}
          weight={isInMonth ? "semibold" : "regular"}
          color={isSelected ? "buttonText" : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {splitLocalDay(day).day}
        </AppText>
        {isLarge && (
          <View style={styles.avatars}>
            {people.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
              <View key={index} style={styles.avatar}>
                <Avatar person={person} size={AVATAR_SIZE} />
              </View>
            ))}
          </View>
        )}
        <DayMarkers contents={contents} isSelected={isSelected} isLarge={isLarge} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { flex: 1, padding: 1.5 },
  cell: { minHeight: 44, alignItems: "center", justifyContent: "center", paddingTop: 6 },
  largeCell: { minHeight: 75, margin: 1.5, paddingTop: 0 },
  avatars: { height: AVATAR_SIZE, marginVertical: 2, flexDirection: "row" },
  avatar: { marginHorizontal: -5 },
  fill: {
    position: "absolute",
    inset: 0,
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.inputBackground,
  },
  emptyFill: { opacity: 0.35 },
  todayOutline: { borderWidth: 1.5, borderColor: colors.textPrimary, backgroundColor: "transparent" },
}));
