import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Avatar } from "@/components/Portrait";
import { Touchable } from "@/components/Touchable";
import type { DateSummary } from "@/domain/date-entry";
import { formatRelativeDay, formatTime } from "@/domain/date-format";
import { DATE_STATUS_LABELS, formatDateStart, formatDateTitle } from "@/domain/date-text";
import { MAX_SCORE } from "@/domain/fields";
import { getLocalDay, type LocalDay } from "@/domain/local-time";
import { joinDetails } from "@/domain/text-format";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

interface DateRowProps {
  date: DateSummary;
  today: LocalDay;
  /** What the rows of the list have in common, which each row then leaves out. */
  groupedBy: "person" | "day" | "month" | "status";
}

/** A date in a `ListCard`. Opens the editor. */
export function DateRow({ date, today, groupedBy }: DateRowProps): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useRegionalFormats();
  const { start, status, notesPreview } = date;
  const statusLabel = DATE_STATUS_LABELS[status];
  const rating = status === "done" ? date.rating : null;
  const title = (groupedBy === "person" ? date.placeName : null) ?? formatDateTitle(date);

  function formatStart(): string {
    if (groupedBy === "day") return formatTime(start, uses24HourClock);
    return status === "planned"
      ? formatDateStart(start, today, uses24HourClock)
      : formatRelativeDay(getLocalDay(start), today, "medium");
  }

  const startText = formatStart();
  const outcome = rating === null ? statusLabel : `Rated ${rating} out of ${MAX_SCORE}`;
  const hasInlineStatus = groupedBy === "day" || groupedBy === "month";
  const hasPill = rating !== null || groupedBy === "person";

  return (
    <Touchable
      aria-label={[title, startText, outcome, notesPreview].filter(Boolean).join(", ")}
      onPress={() => router.push(`/dates/${date.id}`)}
      style={styles.row}
    >
      {groupedBy !== "person" && <Avatar person={date.person} />}
      <View style={styles.texts}>
        <AppText variant="overline">{joinDetails([startText, hasInlineStatus && statusLabel])}</AppText>
        <AppText
          variant="subheading"
          color={status === "cancelled" ? "textSecondary" : "textPrimary"}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {notesPreview !== "" && (
          <AppText variant="caption" numberOfLines={1}>
            {notesPreview}
          </AppText>
        )}
      </View>
      {hasPill ? (
        <View style={styles.pill}>
          {rating !== null && <Icon name="star" size={13} />}
          <AppText
            variant="caption"
            color="textPrimary"
            weight={rating === null ? "medium" : "semibold"}
            maxFontSizeMultiplier={1.4}
          >
            {rating ?? statusLabel}
          </AppText>
        </View>
      ) : (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  texts: { flex: 1, gap: 1 },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.inputBackground,
  },
}));
