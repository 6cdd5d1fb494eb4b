import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { FlagIcon } from "@/components/Icon";
import { formatRelativeDay } from "@/domain/date-format";
import type { Flag } from "@/domain/flag";
import { getLocalDay, type LocalDay } from "@/domain/local-time";
import { SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

export function FlagRow({ flag, today }: { flag: Flag; today: LocalDay }): ReactNode {
  const styles = useStyles();
  const notedDay = getLocalDay({ timestamp: flag.notedAt, utcOffsetMinutes: flag.utcOffsetMinutes });
  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={flag.kind === "green" ? "Green flag" : "Red flag"}>
        <FlagIcon kind={flag.kind} />
      </View>
      <View style={styles.texts}>
        <AppText>{flag.text}</AppText>
        <AppText variant="caption">{formatRelativeDay(notedDay, today, "short")}</AppText>
      </View>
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
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
}));
