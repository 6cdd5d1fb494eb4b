import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Avatar } from "@/components/Portrait";
import { ProgressBar } from "@/components/ProgressBar";
import { QueryContent } from "@/components/QueryContent";
import { Sheet } from "@/components/Sheet";
import { findSourceDate } from "@/db/dex";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { formatDay } from "@/domain/date-format";
import { type DexEntry, formatBadgeProgress } from "@/domain/dex";
import { type EarnedBadge, getEarnedDay } from "@/domain/earned-badge";
import { useToday } from "@/services/use-today";
import { SPACING } from "@/theme/layout";

import { BadgeHero } from "./BadgeHero";
import { LockedMedal } from "./BadgeMedal";

export function BadgeSheet({ entry, onClose }: { entry: DexEntry; onClose(): void }): ReactNode {
  const { code, name, condition, earnedBadge } = entry;
  return (
    <Sheet title={name} onClose={onClose} footer={!earnedBadge && <NextStepButton entry={entry} />}>
      {earnedBadge ? (
        <BadgeHero code={code} />
      ) : (
        <View style={styles.lockedHero}>
          <LockedMedal entry={entry} size={116} />
        </View>
      )}
      <AppText variant="subheading" weight="medium" align="center" style={styles.condition}>
        {condition}
      </AppText>
      {earnedBadge ? <EarnedDetails earnedBadge={earnedBadge} /> : <ProgressDetails entry={entry} />}
    </Sheet>
  );
}

function EarnedDetails({ earnedBadge }: { earnedBadge: EarnedBadge }): ReactNode {
  const today = useToday();
  const { sourceDateId } = earnedBadge;
  const sourceQuery = useDatabaseQuery(["badge-source", sourceDateId], (reader) =>
    findSourceDate(reader, sourceDateId),
  );
  return (
    <ListCard>
      <ListRow
        icon="ribbon-outline"
        title={`Earned ${formatDay(getEarnedDay(earnedBadge), today, "medium")}`}
        subtitle="Yours to keep"
      />
      <QueryContent query={sourceQuery}>
        {(date) =>
          date ? (
            <ListRow
              leading={
                <Avatar
                  size={40}
                  person={{ id: date.profileId, name: date.profileName, coverPath: date.coverPath }}
                />
              }
              title={date.placeName === null ? date.profileName : `${date.profileName} at ${date.placeName}`}
              subtitle={`Your date on ${formatDay(date.localDay, today, "short")}`}
              onPress={() => router.push(`/dates/${date.id}`)}
            />
          ) : (
            <ListRow
              icon="calendar-clear-outline"
              title="The date that earned it"
              subtitle="No longer in your journal"
            />
          )
        }
      </QueryContent>
    </ListCard>
  );
}

function ProgressDetails({ entry }: { entry: DexEntry }): ReactNode {
  const needsSign =
    entry.progress < entry.target && (entry.group === "Zodiac" || entry.code === "all_elements");
  return (
    <Card title={entry.group === "Streaks" ? "Your best so far" : "Your progress"}>
      <AppText variant="heading">{formatBadgeProgress(entry)}</AppText>
      {entry.target > 1 && <ProgressBar fraction={entry.progress / entry.target} />}
      {needsSign && (
        <AppText variant="caption">Dates count once their profile has a birthday or a sign.</AppText>
      )}
    </Card>
  );
}

function NextStepButton({ entry }: { entry: DexEntry }): ReactNode {
  return entry.code === "wrapped_year" && entry.progress === 0 ? (
    <Button label="Open Wrapped" onPress={() => router.push("/settings/wrapped")} />
  ) : (
    <Button label="Log a date" onPress={() => router.push("/dates/new?status=done")} />
  );
}

const styles = StyleSheet.create({
  lockedHero: { alignItems: "center", paddingVertical: SPACING.md },
  condition: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
