import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Portrait } from "@/components/Portrait";
import { Reveal } from "@/components/Reveal";
import { formatMonth } from "@/domain/date-format";
import { splitLocalDay } from "@/domain/local-time";
import { formatCount } from "@/domain/text-format";
import { getStoryPerson, type StoryPerson } from "@/domain/wrapped-story";
import { COLORS } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";
import { ColorSchemeContext } from "@/theme/theme-context";
import { PAPER_COLORS } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { StoryText } from "../story/StoryText";

/** The cards are not virtualized, so this bounds the page's memory. */
const MAX_CARD_COUNT = 120;
const MAX_DELAY_STEP_COUNT = 20;
const ROTATION_ANGLES = [-5, 2, 5, 3, -3, -4, 4];

function getColumnCount(faceCount: number): number {
  if (faceCount <= 4) return Math.min(2, faceCount);
  return faceCount <= 9 ? 3 : 4;
}

export function NewFacesPage({ story }: PageProps): ReactNode {
  const { scale, columnWidth } = useStoryLayout();
  const faceCount = story.newFaces.length;
  const cardWidth = Math.floor(Math.min(250 * scale, columnWidth / getColumnCount(faceCount)));
  const subject = faceCount === 1 ? "Someone new" : formatCount(faceCount, "person", "people");
  const headline = (
    <>
      <Headline title="New Faces" message={`${subject} walked into your year.`} />
      <Reveal accessible aria-label="Song: Hello, Stranger" delayMs={300} style={styles.song}>
        <Icon name="musical-notes" size={14} />
        <AppText variant="caption" weight="medium" color="textPrimary">
          Hello, Stranger
        </AppText>
      </Reveal>
    </>
  );
  return (
    <StoryPage headline={headline}>
      <View style={styles.grid}>
        <ColorSchemeContext value="light">
          {story.newFaces.slice(0, MAX_CARD_COUNT).map(({ profileId, firstDateDay }, index) => (
            <FaceCard
              key={profileId}
              person={getStoryPerson(story, profileId)}
              month={formatMonth(splitLocalDay(firstDateDay).month)}
              width={cardWidth}
              index={index}
            />
          ))}
        </ColorSchemeContext>
      </View>
      {faceCount > MAX_CARD_COUNT && (
        <StoryText size={17} align="center">
          and {faceCount - MAX_CARD_COUNT} more
        </StoryText>
      )}
    </StoryPage>
  );
}

interface FaceCardProps {
  person: StoryPerson;
  month: string;
  width: number;
  index: number;
}

function FaceCard({ person, month, width, index }: FaceCardProps): ReactNode {
  const padding = width * 0.05;
  const nameSize = Math.max(12, Math.min(24, width * 0.13));
  const monthSize = Math.max(11, nameSize * 0.7);
  const transform = [
    { translateY: index % 2 === 0 ? 0 : padding },
    { rotate: `${ROTATION_ANGLES[index % ROTATION_ANGLES.length]}deg` },
    { scale: 0.97 },
  ];
  return (
    <Reveal
      accessible
      aria-label={`${person.name}, first date in ${month}`}
      effect="zoom"
      delayMs={350 + Math.min(index, MAX_DELAY_STEP_COUNT) * 110}
    >
      <View style={[styles.card, { width, padding, borderRadius: padding * 2, transform }]}>
        <Portrait
          person={person}
          initialFontSize={width * 0.4}
          style={{ height: width, borderRadius: padding * 1.3 }}
        />
        <View style={{ padding: padding / 2, paddingTop: padding }}>
          <AppText
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={{ fontSize: nameSize, lineHeight: nameSize * 1.3 }}
          >
            {person.name}
          </AppText>
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={{ fontSize: monthSize, lineHeight: monthSize * 1.3 }}
          >
            {month}
          </AppText>
        </View>
      </View>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  song: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.round,
    backgroundColor: COLORS.dark.inputBackground,
  },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: SPACING.md,
    paddingBottom: SPACING.screenEdge,
  },
  card: { backgroundColor: PAPER_COLORS.background, boxShadow: PAPER_COLORS.shadow },
});
