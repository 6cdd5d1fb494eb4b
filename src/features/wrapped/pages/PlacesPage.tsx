import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/Icon";
import { Reveal } from "@/components/Reveal";
import { formatCount } from "@/domain/text-format";
import { getStoryPlaceName, type WrappedStory } from "@/domain/wrapped-story";
import { COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";
import { PAPER_COLORS, STORY_THEMES } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { StoryText } from "../story/StoryText";

const { accent, background } = STORY_THEMES.places;
const PIN_COLUMN_WIDTH = 76;
const MAX_ONE_LINE_LENGTH = 20;
const TWO_LINE_ROW_HEIGHT = 68;
const MAX_ROUTE_FONT_SCALE = 1.3;
const RING_SIZES = [170, 240, 310];

function describePlaces({ placeCount, topPlaces }: WrappedStory): string {
  if (placeCount === 1) return "Every map starts with one pin.";
  return topPlaces.some(({ visitCount }) => visitCount > 1)
    ? "Some were worth going back to."
    : "Never the same place twice.";
}

export function PlacesPage({ story }: PageProps): ReactNode {
  const places = story.topPlaces.map(({ placeId, visitCount }) => ({
    name: getStoryPlaceName(story, placeId),
    visits: formatCount(visitCount, "visit"),
  }));
  const [firstPlace] = places;
  return (
    <StoryPage
      headline={
        <Headline
          title={`${formatCount(story.placeCount, "place")}\non your map.`}
          message={describePlaces(story)}
        />
      }
    >
      {firstPlace && places.length === 1 ? <SinglePlace {...firstPlace} /> : <PlaceRoute places={places} />}
    </StoryPage>
  );
}

interface PlaceTexts {
  name: string;
  visits: string;
}

function SinglePlace({ name, visits }: PlaceTexts): ReactNode {
  const { scale } = useStoryLayout();
  return (
    <View accessible>
      <View style={[styles.centered, { height: 330 * scale }]}>
        {RING_SIZES.map((size) => (
          <Reveal
            key={size}
            effect="zoom"
            delayMs={size * 2}
            style={[styles.ring, { width: size * scale }]}
          />
        ))}
        <Pin rank={1} size={104 * scale} delayMs={250} />
      </View>
      <Reveal delayMs={500}>
        <StoryText size={28} weight="bold" color={accent} align="center" numberOfLines={3}>
          {name}
        </StoryText>
        <StoryText size={15} weight="regular" align="center">
          {visits}
        </StoryText>
      </Reveal>
    </View>
  );
}

/** Returns a path that crosses between each pair of rows, from one pin to the next on the opposite side. */
function createRoutePath(rowCount: number, rowHeight: number, leftX: number, rightX: number): string {
  const radius = rowHeight / 2;
  const segments = Array.from({ length: rowCount - 1 }, (_, index) => {
    const [startX, endX, offsetX] = index % 2 === 0 ? [leftX, rightX, radius] : [rightX, leftX, -radius];
    const y = (index + 1) * rowHeight;
    return `Q${startX} ${y} ${startX + offsetX} ${y}H${endX - offsetX}Q${endX} ${y} ${endX} ${y + radius}`;
  });
  return `M${leftX} ${radius}${segments.join("")}`;
}

function PlaceRoute({ places }: { places: PlaceTexts[] }): ReactNode {
  const { scale, columnWidth } = useStoryLayout();
  const minRowHeight = places.some(({ name }) => name.length > MAX_ONE_LINE_LENGTH) ? TWO_LINE_ROW_HEIGHT : 0;
  const rowHeight =
    Math.max(minRowHeight, 88 * scale) *
    Math.min(MAX_ROUTE_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const pinX = (PIN_COLUMN_WIDTH * scale) / 2;
  return (
    <View>
      <Reveal aria-hidden delayMs={300} style={StyleSheet.absoluteFill}>
        <Svg width={columnWidth} height={rowHeight * places.length}>
          <Path
            d={createRoutePath(places.length, rowHeight, pinX, columnWidth - pinX)}
            fill="none"
            stroke={accent}
            strokeOpacity={0.6}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={[0.1, 9]}
          />
        </Svg>
      </Reveal>
      {places.map(({ name, visits }, index) => {
        const isFirst = index === 0;
        const isReversed = index % 2 === 1;
        const align = isReversed ? "right" : "left";
        const isLongName = name.length > MAX_ONE_LINE_LENGTH;
        const shortNameSize = isFirst ? 26 : 20;
        const delayMs = 400 + index * 220;
        return (
          <View
            key={index}
            accessible
            aria-label={`Number ${index + 1}, ${name}, ${visits}`}
            style={[styles.row, { height: rowHeight, flexDirection: isReversed ? "row-reverse" : "row" }]}
          >
            <View style={[styles.centered, { width: PIN_COLUMN_WIDTH * scale }]}>
              <Pin rank={index + 1} size={(isFirst ? 62 : 42) * scale} delayMs={delayMs} />
            </View>
            <Reveal delayMs={delayMs} style={styles.texts}>
              <StoryText
                size={isLongName ? 16 : shortNameSize}
                color={isFirst ? accent : undefined}
                align={align}
                numberOfLines={isLongName ? 2 : 1}
                maxFontSizeMultiplier={MAX_ROUTE_FONT_SCALE}
              >
                {name}
              </StoryText>
              <StoryText
                size={14}
                weight="regular"
                align={align}
                maxFontSizeMultiplier={MAX_ROUTE_FONT_SCALE}
              >
                {visits}
              </StoryText>
            </Reveal>
          </View>
        );
      })}
    </View>
  );
}

function Pin({ rank, size, delayMs }: { rank: number; size: number; delayMs: number }): ReactNode {
  const backgroundColor = rank === 1 ? accent : PAPER_COLORS.background;
  return (
    <Reveal
      effect="zoom"
      delayMs={delayMs}
      style={[styles.centered, { width: size, height: size, marginBottom: size * 0.2 }]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.pin,
          { borderRadius: size / 2, borderBottomRightRadius: size / 12, backgroundColor },
        ]}
      />
      {rank === 1 ? (
        <Icon name="heart" size={size * 0.5} style={{ color: background[0] }} />
      ) : (
        <StoryText size={19} weight="bold" color={background[0]} allowFontScaling={false}>
          {rank}
        </StoryText>
      )}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  row: { alignItems: "center", gap: 8 },
  texts: { flex: 1 },
  ring: {
    position: "absolute",
    aspectRatio: 1,
    borderRadius: RADII.round,
    backgroundColor: COLORS.dark.surface,
  },
  pin: { transform: [{ rotate: "45deg" }] },
});
