import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { MAX_SCORE } from "@/domain/fields";
import { type CriterionScore, listRatedScores } from "@/domain/rating";
import { SPACING } from "@/theme/layout";
import { MAX_FONT_SCALE } from "@/theme/typography";

const SCORE_WIDTH = 22;

export function ScoreBars({ scores }: { scores: CriterionScore[] }): ReactNode {
  const scoreWidth = SCORE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.rows}>
      {listRatedScores(scores).map(({ criterionId, name, score }) => (
        <View key={criterionId} accessible style={styles.row}>
          <AppText style={styles.name}>{name}</AppText>
          <ProgressBar fraction={score / MAX_SCORE} style={styles.bar} />
          <AppText variant="subheading" align="right" style={{ minWidth: scoreWidth }}>
            {score}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  bar: { width: "40%" },
});
