import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { GlossyCircle } from "@/components/GlossyCircle";
import { Avatar } from "@/components/Portrait";
import { findBadgeDefinitions } from "@/domain/badges";
import {
  describeBusiestMonth,
  getStoryPerson,
  getStoryPlaceName,
  type WrappedStory,
} from "@/domain/wrapped-story";
import { BadgeMedal } from "@/features/badges/BadgeMedal";
import { ColorSchemeContext } from "@/theme/theme-context";
import { STORY_THEMES } from "@/theme/wrapped-colors";

import { SummaryTiles } from "../pages/SummaryTiles";
import { StoryLayoutContext, useStoryLayout } from "../story/story-layout";
import { StoryBackground } from "../story/StoryBackground";
import type { PageProps } from "../story/StoryPage";
import { StoryText } from "../story/StoryText";

interface ShareCardProps {
  story: WrappedStory;
  showsPeople: boolean;
  width: number;
  height: number;
  ref: Ref<View>;
}

/** The card's width at scale 1. */
const REFERENCE_WIDTH = 390;
const PADDING = 24;
const PERSON_COUNT = 3;
const MEDAL_COUNT = 6;
const THEME = STORY_THEMES.summary;

export function ShareCard({ story, showsPeople, width, height, ref }: ShareCardProps): ReactNode {
  const scale = width / REFERENCE_WIDTH;
  const padding = PADDING * scale;
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="share-card"
      style={[styles.card, { width, height, paddingHorizontal: padding }]}
    >
      <StoryBackground theme={THEME} />
      <ColorSchemeContext value={THEME.scheme}>
        <StoryLayoutContext value={{ scale, columnWidth: width - 2 * padding, isWide: false, isImage: true }}>
          <View style={styles.row}>
            <View style={styles.fill}>
              <StoryText size={15} color={THEME.accent}>
                Fondly Wrapped
              </StoryText>
              <StoryText size={story.state === "inProgress" ? 38 : 52} weight="bold">
                {story.state === "inProgress" ? `My ${story.year} so far` : `My ${story.year}`}
              </StoryText>
            </View>
            <GlossyCircle size={56 * scale} icon="heart" />
          </View>
          <SummaryTiles payload={story} />
          {showsPeople ? <NamedHighlights story={story} /> : <AnonymousHighlights story={story} />}
        </StoryLayoutContext>
      </ColorSchemeContext>
    </View>
  );
}

/** Leaves out zodiac badges, because a sign can identify a person. */
function AnonymousHighlights({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  const badges = findBadgeDefinitions(story.badgeCodes).filter(({ group }) => group !== "Zodiac");
  return (
    <View style={[styles.centered, { gap: 14 * scale }]}>
      <View style={[styles.row, { gap: 10 * scale }]}>
        {badges.slice(-MEDAL_COUNT).map(({ code }) => (
          <BadgeMedal key={code} code={code} size={48 * scale} />
        ))}
      </View>
      <StoryText size={17} align="center">
        {story.dateCount === 0
          ? "Time with myself counts too."
          : describeBusiestMonth(story.dateCountsByMonth, "my")}
      </StoryText>
    </View>
  );
}

/** A place's name is shown only here, because it can name a person ("Theo's flat"). */
function NamedHighlights({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  const people = story.topPeople
    .slice(0, PERSON_COUNT)
    .map(({ profileId }) => getStoryPerson(story, profileId));
  const [topPlace] = story.topPlaces;
  return (
    <View style={{ gap: 8 * scale }}>
      <View style={styles.row}>
        {people.map((person) => (
          <View key={person.id} style={[styles.fill, styles.centered, { gap: 3 * scale }]}>
            <Avatar person={person} size={64 * scale} />
            <StoryText size={15} numberOfLines={1}>
              {person.name}
            </StoryText>
          </View>
        ))}
      </View>
      {topPlace && (
        <StoryText size={15} color={THEME.accent} align="center" numberOfLines={1}>
          Top spot: {getStoryPlaceName(story, topPlace.placeId)}
        </StoryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "space-evenly", overflow: "hidden", backgroundColor: THEME.background[1] },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  centered: { alignItems: "center" },
});
