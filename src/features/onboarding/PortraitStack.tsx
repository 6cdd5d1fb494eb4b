import centerPortrait from "@assets/images/onboarding-portrait-1.jpg";
import leftPortrait from "@assets/images/onboarding-portrait-2.jpg";
import rightPortrait from "@assets/images/onboarding-portrait-3.jpg";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { GlossyCircle } from "@/components/GlossyCircle";
import { PHOTO_COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

/** In drawing order. Offsets are fractions of the centre card's width. */
const CARDS = [
  { source: leftPortrait, offsetX: -0.52, offsetY: 0.14, rotate: "-10deg", scale: 0.86 },
  { source: rightPortrait, offsetX: 0.52, offsetY: 0.16, rotate: "10deg", scale: 0.86 },
  { source: centerPortrait, offsetX: 0, offsetY: 0, rotate: "0deg", scale: 1 },
];

export function PortraitStack(): ReactNode {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width * 0.45, (windowSize.height - 380) * 0.42, 220);
  const cardWidth = Math.max(width, 84);

  return (
    <View aria-hidden style={[styles.stack, { height: cardWidth * 1.56 }]}>
      {CARDS.map(({ source, offsetX, offsetY, rotate, scale }) => (
        <View
          key={rotate}
          style={[
            styles.card,
            {
              width: cardWidth,
              height: cardWidth * 1.36,
              transform: [
                { translateX: offsetX * cardWidth },
                { translateY: offsetY * cardWidth },
                { rotate },
                { scale },
              ],
            },
          ]}
        >
          <Image source={source} style={styles.portrait} />
        </View>
      ))}
      <GlossyCircle size={cardWidth * 0.38} icon="heart" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { alignItems: "center", justifyContent: "flex-end" },
  card: {
    position: "absolute",
    top: 0,
    padding: 5,
    borderRadius: RADII.card,
    backgroundColor: PHOTO_COLORS.frame,
    boxShadow: colors.cardShadow,
  },
  portrait: { flex: 1, borderRadius: RADII.photo + 1 },
}));
