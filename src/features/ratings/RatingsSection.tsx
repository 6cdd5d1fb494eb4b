import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { type CriterionScore, listRatedScores } from "@/domain/rating";

import { ScoreBars } from "./ScoreBars";

export function RatingsSection({ scores, onEdit }: { scores: CriterionScore[]; onEdit(): void }): ReactNode {
  const isRated = listRatedScores(scores).length > 0;
  return (
    <>
      <SectionHeader
        title="Ratings"
        action={isRated ? { label: "Edit", accessibilityLabel: "Edit ratings", onPress: onEdit } : undefined}
      />
      {isRated ? (
        <Card>
          <ScoreBars scores={scores} />
        </Card>
      ) : (
        <Card>
          <AppText color="textSecondary">Score what matters to you to see how well you match.</AppText>
          <Button variant="secondary" icon="options-outline" label="Rate them" onPress={onEdit} />
        </Card>
      )}
    </>
  );
}
