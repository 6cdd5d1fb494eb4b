import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Reveal } from "@/components/Reveal";
import { findBadgeDefinitions } from "@/domain/badges";
import { formatCount, joinDetails } from "@/domain/text-format";
import { BadgeMedal } from "@/features/badges/BadgeMedal";
import { LightRays } from "@/features/badges/LightRays";
import { STORY_THEMES } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { StoryText } from "../story/StoryText";

const { accent } = STORY_THEMES.badges;
const FIGURE_SIZE = 350;
const MAX_MEDAL_SIZE = 150;
const NAMED_BADGE_COUNT = 4;

/** Returns `count` offsets on concentric rings, in units of one medal's spacing. Ring n holds up to 6n medals. */
function calculateRingOffsets(count: number): { x: number; y: number }[] {
  const createRing = (length: number, radius: number): { x: number; y: number }[] =>
    Array.from({ length }, (_, index) => {
      const angle = (2 * Math.PI * index) / length;
      return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
    });
  if (count > 1 && count <= 4) return createRing(count, 0.5 / Math.sin(Math.PI / count));

  const offsets = createRing(1, 0);
  for (let radius = 1; offsets.length < count; radius++) {
    offsets.push(...createRing(Math.min(6 * radius, count - offsets.length), radius));
  }
  return offsets;
}

export function BadgesPage({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  const badges = findBadgeDefinitions(story.badgeCodes).sort((first, second) => second.target - first.target);
  const names = badges.map(({ name }) => name);
  const offsets = calculateRingOffsets(badges.length);
  const spacing = (FIGURE_SIZE * scale) / (1 + 2 * Math.max(...offsets.map(({ x, y }) => Math.hypot(x, y))));
  const unnamedCount = story.badgeCodes.length - Math.min(names.length, NAMED_BADGE_COUNT);

  return (
    <StoryPage
      headline={
        <Headline
          isCentered
          title={`${formatCount(story.badgeCodes.length, "badge")} lit up.`}
          message="Your Dex got a little brighter."
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={names.join(", ")}
        style={[styles.figure, { height: (FIGURE_SIZE + 60) * scale }]}
      >
        <LightRays size={500 * scale} color={accent} />
        {badges.map(({ code }, index) => {
          const { x, y } = offsets[index] ?? { x: 0, y: 0 };
          return (
            <View
              key={code}
              style={{
                position: "absolute",
                transform: [{ translateX: x * spacing }, { translateY: y * spacing }],
              }}
            >
              <Reveal effect="zoom" delayMs={300 + index * 60}>
                <BadgeMedal code={code} size={Math.min(MAX_MEDAL_SIZE * scale, spacing * 0.88)} />
              </Reveal>
            </View>
          );
        })}
      </View>
      <Reveal aria-hidden delayMs={900}>
        <StoryText size={15} weight="medium" color={accent} align="center">
          {joinDetails([
            ...names.slice(0, NAMED_BADGE_COUNT),
            unnamedCount > 0 && `and ${unnamedCount} more`,
          ])}
        </StoryText>
      </Reveal>
    </StoryPage>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: "center", justifyContent: "center" } });
