import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GlossyCircle } from "@/components/GlossyCircle";
import { GradientFill } from "@/components/GradientFill";
import { ListRow } from "@/components/ListRow";
import type { BadgeCode } from "@/domain/badges";
import { type DexEntry, formatBadgeProgress, selectNextBadge } from "@/domain/dex";
import { BADGE_STYLES } from "@/theme/badge-styles";
import { SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { LockedMedal } from "./BadgeMedal";

const SEGMENT_RADIUS = 4;

/** The earned count, a bar with one segment per badge in that badge's colours, and the nearest badge. */
export function DexSummary({
  entries,
  onSelect,
}: {
  entries: DexEntry[];
  onSelect(code: BadgeCode): void;
}): ReactNode {
  const styles = useStyles();
  const earnedEntries = entries.filter(({ earnedBadge }) => earnedBadge);
  const nextEntry = selectNextBadge(entries);
  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={`${earnedEntries.length} of ${entries.length} earned`}
        style={styles.count}
      >
        <AppText variant="title">{earnedEntries.length}</AppText>
        <AppText color="textSecondary">of {entries.length} earned</AppText>
      </View>
      <View aria-hidden style={styles.segments}>
        {entries.map(({ code }, index) => {
          const earnedEntry = earnedEntries[index];
          return (
            <View key={code} style={styles.segment}>
              {earnedEntry && (
                <GradientFill colors={BADGE_STYLES[earnedEntry.code].colors} borderRadius={SEGMENT_RADIUS} />
              )}
            </View>
          );
        })}
      </View>
      {nextEntry ? (
        <ListRow
          leading={<LockedMedal entry={nextEntry} size={42} />}
          title={`Next: ${nextEntry.name}`}
          subtitle={nextEntry.progress === 0 ? nextEntry.condition : formatBadgeProgress(nextEntry)}
          onPress={() => onSelect(nextEntry.code)}
        />
      ) : (
        <ListRow
          leading={<GlossyCircle size={42} icon="sparkles" />}
          title="The Dex is complete"
          subtitle="Every badge is yours."
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingBottom: 2 },
  count: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  segments: { flexDirection: "row", gap: 3, marginBottom: SPACING.sm },
  segment: { flex: 1, height: 20, borderRadius: SEGMENT_RADIUS, backgroundColor: colors.divider },
}));
