import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { useSingleSubmit } from "@/components/use-single-submit";
import { planDateIdea } from "@/db/date-ideas";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import type { DateIdea } from "@/domain/ai/tasks";
import { formatDateStart } from "@/domain/date-text";
import { useServices } from "@/services/services-context";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { useToday } from "@/services/use-today";
import { SPACING } from "@/theme/layout";

export function DateIdeaCard({ idea, profileId }: { idea: DateIdea; profileId: string }): ReactNode {
  const { playHaptic } = useServices();
  const today = useToday();
  const { uses24HourClock } = useRegionalFormats();
  const mutation = useDatabaseMutation((transaction) => planDateIdea(transaction, profileId, idea));
  const planDate = useSingleSubmit(mutation, () => playHaptic("success"));
  const plannedDate = mutation.data;

  return (
    <Card style={styles.card}>
      <AppText variant="subheading" role="heading">
        {idea.title}
      </AppText>
      <AppText color="textSecondary">{idea.description}</AppText>
      <View style={styles.actions}>
        {plannedDate ? (
          <>
            <Icon name="checkmark-circle" color="positive" />
            <AppText
              variant="caption"
              weight="medium"
              color="positive"
              aria-live="polite"
              style={styles.status}
            >
              Planned: {formatDateStart(plannedDate.start, today, uses24HourClock)}
            </AppText>
            <Chip label="Change" onPress={() => router.push(`/dates/${plannedDate.dateId}`)} />
          </>
        ) : (
          <Chip isSelected label="Plan this date" trailingIcon="add" onPress={planDate} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: 10 },
  actions: { flexDirection: "row", alignItems: "center", gap: 6 },
  status: { flex: 1 },
});
