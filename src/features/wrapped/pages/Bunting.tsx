import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Reveal } from "@/components/Reveal";
import { PAPER_COLORS, PENNANT_COLORS } from "@/theme/wrapped-colors";

const PENNANT_COUNT = 9;

interface BuntingProps {
  /** The share of green pennants, 0 to 1. */
  greenFraction: number;
  width: number;
  sagHeight: number;
}

/** Pennants on a string that hangs as a parabola. */
export function Bunting({ greenFraction, width, sagHeight }: BuntingProps): ReactNode {
  const pennantWidth = (width / PENNANT_COUNT) * 0.88;
  const pennantHeight = pennantWidth * 1.3;
  return (
    <View aria-hidden style={{ alignSelf: "center", width, height: sagHeight + pennantHeight }}>
      <Svg width={width} height={sagHeight + 2}>
        <Path
          d={`M0 1Q${width / 2} ${2 * sagHeight} ${width} 1`}
          fill="none"
          stroke={PAPER_COLORS.secondaryText}
          strokeWidth={1.5}
        />
      </Svg>
      {Array.from({ length: PENNANT_COUNT }, (_, index) => {
        const position = (index + 0.5) / PENNANT_COUNT;
        const slope = (4 * sagHeight * (1 - 2 * position)) / width;
        const isGreen = Math.round((index + 1) * greenFraction) > Math.round(index * greenFraction);
        const placement = {
          left: position * width - pennantWidth / 2,
          top: 4 * sagHeight * position * (1 - position),
          transform: [{ rotate: `${Math.atan(slope)}rad` }],
        };
        return (
          <View key={index} style={[styles.pennant, placement]}>
            <Reveal effect="zoom" delayMs={200 + index * 70}>
              <Svg width={pennantWidth} height={pennantHeight} viewBox="0 0 10 13">
                <Path
                  d="M0 0H10L5.5 12.4Q5 13.4 4.5 12.4Z"
                  fill={PENNANT_COLORS[isGreen ? "green" : "red"]}
                />
              </Svg>
            </Reveal>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ pennant: { position: "absolute", transformOrigin: "top" } });
