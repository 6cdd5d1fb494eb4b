import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { FlagIcon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { formatRelativeDay } from "@/domain/date-format";
import type { Flag } from "@/domain/flag";
import { getLocalDay, type LocalDay } from "@/domain/local-time";
import { SPACING, useIsNarrow } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

interface FlagRowProps {
  flag: Flag;
  today: LocalDay;
  onEdit?(): void;
}

export function FlagRow({ flag, today, onEdit }: FlagRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const notedDay = getLocalDay({ timestamp: flag.notedAt, utcOffsetMinutes: flag.utcOffsetMinutes });
  const dayText = formatRelativeDay(notedDay, today, "short");
  const label = `${flag.kind === "green" ? "Green" : "Red"} flag, ${flag.text}, ${dayText}`;
  const content = (
    <>
      <FlagIcon kind={flag.kind} />
      <View style={isNarrow ? styles.stackedTexts : styles.inlineTexts}>
        <AppText style={styles.text}>{flag.text}</AppText>
        <AppText variant="caption" style={styles.day}>
          {dayText}
        </AppText>
      </View>
    </>
  );
  return onEdit ? (
    <Touchable aria-label={label} accessibilityHint="Edits this flag" onPress={onEdit} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  stackedTexts: { flex: 1 },
  inlineTexts: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  day: { flexShrink: 0 },
}));
