import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FlagIcon } from "@/components/Icon";
import { Reveal } from "@/components/Reveal";
import type { FlagKind } from "@/domain/flag";
import { describeFlags } from "@/domain/wrapped-story";
import { COLORS } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { CountingText, StoryText } from "../story/StoryText";
import { Bunting } from "./Bunting";

const TEXT_COLORS = { green: COLORS.light.positive, red: COLORS.light.negative };

export function FlagsPage({ story }: PageProps): ReactNode {
  const { scale, columnWidth } = useStoryLayout();
  const { greenFlagCount, redFlagCount, greenFlag } = story;
  const fontSize = Math.max(greenFlagCount, redFlagCount) < 100 ? 112 : 68;
  return (
    <StoryPage headline={<Headline isCentered title="You noticed." message={describeFlags(story)} />}>
      <View style={{ gap: 22 * scale }}>
        <Bunting
          greenFraction={greenFlagCount / (greenFlagCount + redFlagCount)}
          width={columnWidth + 2 * SPACING.screenEdge}
          sagHeight={44 * scale}
        />
        <View style={styles.counts}>
          {greenFlagCount > 0 && <FlagCount kind="green" count={greenFlagCount} fontSize={fontSize} />}
          {redFlagCount > 0 && <FlagCount kind="red" count={redFlagCount} fontSize={fontSize} />}
        </View>
        {greenFlag && (
          <Reveal accessible delayMs={900} style={[styles.quote, { padding: 20 * scale }]}>
            <StoryText variant="overline" size={11} color={TEXT_COLORS.green}>
              Worth remembering
            </StoryText>
            <StoryText size={21}>“{greenFlag.text}”</StoryText>
            <StoryText size={14} weight="regular">
              About {greenFlag.profileName}
            </StoryText>
          </Reveal>
        )}
      </View>
    </StoryPage>
  );
}

function FlagCount({
  kind,
  count,
  fontSize,
}: {
  kind: FlagKind;
  count: number;
  fontSize: number;
}): ReactNode {
  const noun = count === 1 ? `${kind} flag` : `${kind} flags`;
  return (
    <Reveal accessible aria-label={`${count} ${noun}`} delayMs={350} style={styles.count}>
      <CountingText size={fontSize} color={TEXT_COLORS[kind]} value={count} />
      <View style={styles.label}>
        <FlagIcon kind={kind} size={18} />
        <StoryText size={18} color={TEXT_COLORS[kind]} maxFontSizeMultiplier={1.4}>
          {noun}
        </StoryText>
      </View>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: "row", marginTop: -SPACING.md },
  count: { flex: 1, alignItems: "center" },
  label: { flexDirection: "row", alignItems: "center", gap: 6 },
  quote: {
    gap: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.light.inputBackground,
    boxShadow: COLORS.light.cardShadow,
  },
});
