import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { showToast } from "@/components/ToastHost";
import { Touchable } from "@/components/Touchable";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { updateRecord } from "@/db/records";
import { formatFireTime, getReminderStatus, type ReminderListItem } from "@/domain/reminder";
import { joinDetails } from "@/domain/text-format";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

interface ReminderRowProps {
  reminder: ReminderListItem;
  now: number;
  isProfileNameShown?: boolean;
  hasDivider?: boolean;
}

/** A row of a `ListCard`: the circle toggles done, and the text opens the editor. */
export function ReminderRow({
  reminder,
  now,
  isProfileNameShown = true,
  hasDivider = true,
}: ReminderRowProps): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useRegionalFormats();
  // The id is an input, because a recycled row can show another reminder by the time Undo is pressed.
  const { mutate: setDone } = useDatabaseMutation(
    (transaction, { id, done }: { id: string; done: boolean }) =>
      updateRecord(transaction, "reminders", id, { done }),
  );

  const { id, title, fireAt, done, profileName } = reminder;
  const isOverdue = getReminderStatus(reminder, now) === "overdue";
  const details = joinDetails([
    isOverdue && "Overdue",
    formatFireTime(fireAt, now, uses24HourClock),
    isProfileNameShown && profileName,
  ]);

  function offerUndo(): void {
    showToast({
      message: "Marked as done",
      action: { label: "Undo", onPress: () => setDone({ id, done: false }) },
    });
  }

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        haptic={done ? "selection" : "success"}
        onPress={() => setDone({ id, done: !done }, { onSuccess: done ? undefined : offerUndo })}
        style={styles.checkbox}
      >
        <Icon name={done ? "checkmark-circle" : "ellipse-outline"} size={25} color="textSecondary" />
      </Touchable>
      <Touchable
        aria-label={`${title}, ${details}`}
        accessibilityHint="Edits this reminder"
        onPress={() => router.push(`/reminders/${id}`)}
        style={styles.texts}
      >
        <AppText
          variant="subheading"
          color={done ? "textSecondary" : "textPrimary"}
          style={done && styles.doneTitle}
        >
          {title}
        </AppText>
        <AppText variant="caption" color={isOverdue ? "negative" : "textSecondary"}>
          {details}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  checkbox: { width: MIN_TOUCH_SIZE, justifyContent: "center", paddingLeft: SPACING.xs },
  texts: { flex: 1, gap: 1, paddingVertical: SPACING.md },
  doneTitle: { textDecorationLine: "line-through" },
}));
