import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Reveal } from "@/components/Reveal";
import { findBadgeDefinitions } from "@/domain/badges";
import { formatCount, joinDetails } from "@/domain/text-format";
import { BadgeMedal } from "@/features/badges/BadgeMedal";
import { LightRays } from "@/features/badges/LightRays";
import { SPHERE_GRADIENTS, STORY_THEMES } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { StoryText } from "../story/StoryText";
import { calculateMedalSlots } from "./medal-layout";

const { accent } = STORY_THEMES.badges;
const FIGURE_SIZE = 350;
const MAX_MEDAL_SIZE = 150;
const NAMED_BADGE_COUNT = 2;

export function BadgesPage({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  const badges = findBadgeDefinitions(story.badgeCodes).sort((first, second) => second.target - first.target);
  const names = badges.map(({ name }) => name);
  const slots = calculateMedalSlots(badges.length, FIGURE_SIZE * scale);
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
        <LightRays size={480 * scale} color={SPHERE_GRADIENTS.violet[1]} />
        {badges.map(({ code }, index) => {
          const { x = 0, y = 0, size = 0 } = slots[index] ?? {};
          return (
            <View
              key={code}
              style={{
                position: "absolute",
                transform: [{ translateX: x }, { translateY: y }],
              }}
            >
              <Reveal effect="zoom" delayMs={300 + index * 60}>
                <BadgeMedal code={code} size={Math.min(MAX_MEDAL_SIZE * scale, size * 0.86)} />
              </Reveal>
            </View>
          );
        })}
      </View>
      <Reveal aria-hidden delayMs={900}>
        <StoryText size={15} weight="medium" color={accent} align="center">
          {joinDetails([...names.slice(0, NAMED_BADGE_COUNT), unnamedCount > 0 && `${unnamedCount} more`])}
        </StoryText>
      </Reveal>
    </StoryPage>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: "center", justifyContent: "center" } });
