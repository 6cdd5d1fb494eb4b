import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GlossyCircle } from "@/components/GlossyCircle";
import { Reveal } from "@/components/Reveal";
import { LightRays } from "@/features/badges/LightRays";
import { SPHERE_GRADIENTS, STORY_THEMES } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";

const IN_PROGRESS_TEXTS = {
  title: "The year is\nstill yours.",
  message: "No dates yet, and no hurry. When one happens, it shows up here.",
};
const FINISHED_TEXTS = {
  title: "A year that was all yours.",
  message: "No dates this time. Time with yourself counts too.",
};

export function NoDatesPage({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  return (
    <StoryPage
      headline={<Headline {...(story.state === "inProgress" ? IN_PROGRESS_TEXTS : FINISHED_TEXTS)} />}
    >
      <View style={[styles.figure, { height: 380 * scale }]}>
        <LightRays size={420 * scale} color={STORY_THEMES.noDates.accent} />
        <Reveal effect="zoom" delayMs={300}>
          <GlossyCircle size={170 * scale} icon="heart" colors={SPHERE_GRADIENTS.gold} />
        </Reveal>
      </View>
    </StoryPage>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: "center", justifyContent: "center" } });
