import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { GlossyCircle } from "@/components/GlossyCircle";
import type { IconName } from "@/components/Icon";
import { Reveal, useEntranceProgress } from "@/components/Reveal";
import { COLORS, type Gradient } from "@/theme/colors";
import { RADII } from "@/theme/layout";
import { SPHERE_GRADIENTS, STORY_THEMES } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { StoryText } from "../story/StoryText";

interface Sphere {
  icon?: IconName;
  colors: Gradient;
  size: number;
  orbitRadius: number;
  /** Clockwise from the right, in degrees. */
  angle: number;
}

const INNER_RADIUS = 128;
const OUTER_RADIUS = 176;
const RING_RADII = [INNER_RADIUS, OUTER_RADIUS, 224];

const SPHERES: Sphere[] = [
  { icon: "heart", colors: SPHERE_GRADIENTS.rose, size: 86, orbitRadius: INNER_RADIUS, angle: 305 },
  { icon: "cafe", colors: SPHERE_GRADIENTS.gold, size: 66, orbitRadius: INNER_RADIUS, angle: 122 },
  { icon: "location", colors: SPHERE_GRADIENTS.blue, size: 56, orbitRadius: OUTER_RADIUS, angle: 226 },
  { icon: "sparkles", colors: SPHERE_GRADIENTS.violet, size: 60, orbitRadius: OUTER_RADIUS, angle: 44 },
  { icon: "leaf", colors: SPHERE_GRADIENTS.green, size: 40, orbitRadius: OUTER_RADIUS, angle: 88 },
  { colors: SPHERE_GRADIENTS.rose, size: 18, orbitRadius: OUTER_RADIUS, angle: 156 },
  { colors: SPHERE_GRADIENTS.gold, size: 14, orbitRadius: OUTER_RADIUS, angle: 266 },
];

const MESSAGES = {
  inProgress: "The story so far.\nTap to look back.",
  saved: "Twelve months, all in one place.\nTap to look back.",
  unsaved: "Fondly couldn't sync, so this is a preview. Open it again after a sync to save it.",
};

export function OpeningPage({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  return (
    <StoryPage headline={<Headline isCentered title="Your year, fondly." message={MESSAGES[story.state]} />}>
      <View style={[styles.figure, { height: 440 * scale }]}>
        {RING_RADII.map((radius, index) => (
          <Reveal
            key={radius}
            effect="zoom"
            delayMs={index * 120}
            style={[styles.ring, { width: 2 * radius * scale }]}
          />
        ))}
        <Reveal effect="zoom" delayMs={150}>
          <StoryText size={88} weight="bold" color={STORY_THEMES.opening.accent}>
            {story.year}
          </StoryText>
        </Reveal>
        {SPHERES.map((sphere, index) => (
          <OrbitingSphere key={sphere.angle} sphere={sphere} delayMs={300 + index * 90} />
        ))}
      </View>
    </StoryPage>
  );
}

function OrbitingSphere({ sphere, delayMs }: { sphere: Sphere; delayMs: number }): ReactNode {
  const { scale } = useStoryLayout();
  const { icon, colors, size, orbitRadius, angle } = sphere;
  const sweepAngle = orbitRadius === INNER_RADIUS ? 70 : -50;
  const progress = useEntranceProgress(0, 4500);
  const position = useAnimatedStyle(() => {
    const radians = ((angle - sweepAngle * (1 - progress.get())) * Math.PI) / 180;
    return {
      transform: [
        { translateX: orbitRadius * scale * Math.cos(radians) },
        { translateY: orbitRadius * scale * Math.sin(radians) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.sphere, position]}>
      <Reveal effect="zoom" delayMs={delayMs}>
        <GlossyCircle size={size * scale} icon={icon} colors={colors} />
      </Reveal>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "center", justifyContent: "center" },
  ring: {
    position: "absolute",
    aspectRatio: 1,
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: COLORS.dark.surfaceBorder,
  },
  sphere: { position: "absolute" },
});
