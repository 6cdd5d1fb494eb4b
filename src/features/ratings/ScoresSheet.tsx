import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CompatibilityRing } from "@/components/CompatibilityRing";
import { QueryContent } from "@/components/QueryContent";
import { ScoreSlider } from "@/components/ScoreSlider";
import { Sheet } from "@/components/Sheet";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listCriterionScores, saveScore } from "@/db/ratings";
import { calculateCompatibility } from "@/domain/compatibility";
import { type CriterionScore, listRatedScores } from "@/domain/rating";
import { SPACING } from "@/theme/layout";

/** Edits a profile's scores. Each change is saved at once. */
export function ScoresSheet({ profileId, onClose }: { profileId: string; onClose(): void }): ReactNode {
  const query = useDatabaseQuery(["criterionScores", profileId], (reader) =>
    listCriterionScores(reader, profileId),
  );
  return (
    <Sheet title="Ratings" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <QueryContent query={query}>
        {(storedScores) => <ScoreSliders profileId={profileId} storedScores={storedScores} />}
      </QueryContent>
      <Button
        variant="plain"
        icon="options-outline"
        label="Choose what you rate"
        onPress={() => router.push("/settings/criteria")}
      />
    </Sheet>
  );
}

function ScoreSliders({
  profileId,
  storedScores,
}: {
  profileId: string;
  storedScores: CriterionScore[];
}): ReactNode {
  const mutation = useDatabaseMutation(saveScore);
  // A slider follows the finger without waiting for each write. A failed write shows the stored scores again.
  const [editedScores, setEditedScores] = useState<Record<string, { score: number | null }>>({});
  const scores = storedScores.map((storedScore) => ({
    ...storedScore,
    ...editedScores[storedScore.criterionId],
  }));

  function changeScore(criterionId: string, score: number | null): void {
    setEditedScores((previousScores) => ({ ...previousScores, [criterionId]: { score } }));
    mutation.mutate({ profileId, criterionId, score }, { onError: () => setEditedScores({}) });
  }

  if (scores.length === 0) {
    return (
      <AppText color="textSecondary" align="center">
        You have no rating criteria yet.
      </AppText>
    );
  }
  return (
    <>
      <View style={styles.summary}>
        <CompatibilityRing compatibility={calculateCompatibility(listRatedScores(scores))} />
        <View style={styles.explanation}>
          <AppText variant="subheading">Compatibility</AppText>
          <AppText variant="caption">
            Only what you rate counts, weighted by how much it matters to you.
          </AppText>
        </View>
      </View>
      <Card style={styles.sliders}>
        {scores.map(({ criterionId, name, score }) => (
          <ScoreSlider
            key={criterionId}
            label={name}
            value={score}
            onValueChange={(newScore) => changeScore(criterionId, newScore)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  explanation: { flex: 1 },
  sliders: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
