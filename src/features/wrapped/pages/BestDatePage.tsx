import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Avatar } from "@/components/Portrait";
import { Reveal } from "@/components/Reveal";
import { formatDay } from "@/domain/date-format";
import { MAX_SCORE } from "@/domain/fields";
import { getStoryPerson, getStoryPlaceName } from "@/domain/wrapped-story";
import { RADII } from "@/theme/layout";
import { ColorSchemeContext } from "@/theme/theme-context";
import { PAPER_COLORS, STORY_THEMES } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { CountingText, StoryText } from "../story/StoryText";

const MIN_HIGH_RATING = 7;
const HIGH_RATING_TEXTS = { title: "One to keep.", message: "The date you rated highest." };
const LOW_RATING_TEXTS = {
  title: "You showed up.",
  message: "Your top-rated date.\nThe best is still ahead.",
};
const PERFORATION_COUNT = 18;

/** The best date as a ticket, with its rating on the stub. */
export function BestDatePage({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  if (!story.bestDate) return null;
  const { profileId, placeId, localDay, rating } = story.bestDate;
  const person = getStoryPerson(story, profileId);
  const notes = story.bestDateNotes.trim();

  return (
    <StoryPage
      headline={
        <Headline isCentered {...(rating >= MIN_HIGH_RATING ? HIGH_RATING_TEXTS : LOW_RATING_TEXTS)} />
      }
    >
      <ColorSchemeContext value="light">
        <Reveal effect="zoom" delayMs={300} style={{ padding: 18 * scale }}>
          <View style={styles.ticket}>
            <View accessible style={[styles.section, { gap: 14 * scale, padding: 24 * scale }]}>
              <View style={styles.spacedRow}>
                <StoryText variant="overline" size={12} color={PAPER_COLORS.accent}>
                  Admit two
                </StoryText>
                <Icon name="heart" size={18} style={styles.accent} />
              </View>
              <View style={styles.person}>
                <Avatar person={person} size={76 * scale} />
                <StoryText
                  size={28}
                  weight="bold"
                  numberOfLines={3}
                  style={styles.name}
                >{`You and\n${person.name}`}</StoryText>
              </View>
              <View>
                {placeId !== null && (
                  <StoryText size={19} numberOfLines={2}>
                    {getStoryPlaceName(story, placeId)}
                  </StoryText>
                )}
                <StoryText size={15} weight="regular" color={PAPER_COLORS.secondaryText}>
                  {formatDay(localDay, localDay, "long")}
                </StoryText>
              </View>
              {notes !== "" && (
                <StoryText size={16} weight="regular" numberOfLines={4}>
                  “{notes}”
                </StoryText>
              )}
            </View>
            <RatingStub rating={rating} />
          </View>
        </Reveal>
      </ColorSchemeContext>
    </StoryPage>
  );
}

function RatingStub({ rating }: { rating: number }): ReactNode {
  const { scale } = useStoryLayout();
  return (
    <View
      accessible
      aria-label={`Rated ${rating} out of ${MAX_SCORE}`}
      style={[styles.section, styles.stub, { paddingHorizontal: 24 * scale, paddingVertical: 18 * scale }]}
    >
      <View style={[styles.spacedRow, styles.perforation]}>
        {Array.from({ length: PERFORATION_COUNT }, (_, index) => (
          <View key={index} style={styles.hole} />
        ))}
      </View>
      <View style={styles.rating}>
        <CountingText size={64} color={PAPER_COLORS.accent} value={rating} />
        <StoryText size={18}>out of {MAX_SCORE}</StoryText>
      </View>
      <View style={styles.spacedRow}>
        {Array.from({ length: MAX_SCORE }, (_, index) => (
          <Reveal key={index} effect="zoom" delayMs={600 + index * 80}>
            <Icon name={index < rating ? "star" : "star-outline"} size={22 * scale} style={styles.accent} />
          </Reveal>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { transform: [{ rotate: "-3deg" }] },
  section: { borderRadius: RADII.photo, backgroundColor: PAPER_COLORS.background },
  stub: { backgroundColor: STORY_THEMES.bestDate.accent },
  spacedRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  person: { flexDirection: "row", alignItems: "center", gap: 14 },
  name: { flex: 1 },
  accent: { color: PAPER_COLORS.accent },
  rating: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
  perforation: { position: "absolute", top: -3, left: RADII.photo, right: RADII.photo },
  hole: { width: 6, height: 6, borderRadius: 3, backgroundColor: PAPER_COLORS.accent },
});
