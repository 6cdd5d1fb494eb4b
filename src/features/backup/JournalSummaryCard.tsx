import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { GlossyCircle } from "@/components/GlossyCircle";
import { Statistic } from "@/components/Statistic";
import type { JournalCounts } from "@/db/export-contents";
import { SPACING } from "@/theme/layout";

interface JournalSummaryCardProps {
  title: string;
  detail: string;
  counts: JournalCounts;
}

export function JournalSummaryCard({ title, detail, counts }: JournalSummaryCardProps): ReactNode {
  const { profileCount, dateCount, mediaCount } = counts;
  return (
    <Card>
      <View style={styles.heading}>
        <GlossyCircle size={52} icon="archive-outline" />
        <View style={styles.texts}>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.statistics}>
        <Statistic value={String(profileCount)} label={profileCount === 1 ? "person" : "people"} />
        <Statistic value={String(dateCount)} label={dateCount === 1 ? "date" : "dates"} />
        <Statistic
          value={String(mediaCount)}
          label={mediaCount === 1 ? "photo or video" : "photos and videos"}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  statistics: { flexDirection: "row", gap: SPACING.sm },
});
