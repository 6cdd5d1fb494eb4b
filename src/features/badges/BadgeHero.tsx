import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Reveal } from "@/components/Reveal";
import type { BadgeCode } from "@/domain/badges";
import { BADGE_STYLES } from "@/theme/badge-styles";

import { BadgeMedal } from "./BadgeMedal";
import { LightRays } from "./LightRays";

const HEIGHT = 200;

interface BadgeHeroProps {
  code: BadgeCode;
  /** The first two are drawn smaller, on either side. */
  otherCodes?: BadgeCode[];
}

/** A large earned badge in front of light rays. */
export function BadgeHero({ code, otherCodes = [] }: BadgeHeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <LightRays size={HEIGHT * 1.15} color={BADGE_STYLES[code].colors[0]} />
      <View style={[styles.medals, otherCodes.length === 1 && styles.pair]}>
        {otherCodes.slice(0, 2).map((otherCode, index) => (
          <View key={otherCode} style={index === 0 ? styles.rightMedal : styles.leftMedal}>
            <Reveal effect="zoom" delayMs={300 + index * 140}>
              <BadgeMedal code={otherCode} size={72} />
            </Reveal>
          </View>
        ))}
        <Reveal effect="zoom" delayMs={120}>
          <BadgeMedal code={code} size={116} />
        </Reveal>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { height: HEIGHT, alignItems: "center", justifyContent: "center" },
  medals: { alignItems: "center", justifyContent: "center" },
  pair: { marginRight: 60 },
  leftMedal: {
    position: "absolute",
    transform: [{ translateX: -82 }, { translateY: 18 }, { rotate: "-12deg" }],
  },
  rightMedal: {
    position: "absolute",
    transform: [{ translateX: 82 }, { translateY: 18 }, { rotate: "12deg" }],
  },
});
