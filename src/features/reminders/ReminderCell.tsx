import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionHeader } from "@/components/SectionHeader";
import type { ReminderGroup, ReminderListItem, ReminderStatus } from "@/domain/reminder";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { ReminderRow } from "./ReminderRow";

const GROUP_TITLES: Record<ReminderStatus, string> = {
  overdue: "Overdue",
  upcoming: "Upcoming",
  done: "Done",
};

interface ReminderCellProps {
  group: ReminderGroup;
  reminder: ReminderListItem;
  now: number;
}

/** One row's slice of its group's card, because a virtualized list cannot nest its rows in a `ListCard`. */
export function ReminderCell({ group, reminder, now }: ReminderCellProps): ReactNode {
  const styles = useStyles();
  const isFirst = reminder === group.reminders[0];
  const isLast = reminder === group.reminders.at(-1);
  return (
    <>
      {isFirst && (
        <View style={styles.header}>
          <SectionHeader title={GROUP_TITLES[group.status]} detail={String(group.reminders.length)} />
        </View>
      )}
      <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
        <ReminderRow reminder={reminder} now={now} hasDivider={!isFirst} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingVertical: SPACING.md },
  slice: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
