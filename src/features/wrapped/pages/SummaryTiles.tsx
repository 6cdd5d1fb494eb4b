import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GlossyCircle } from "@/components/GlossyCircle";
import { GradientFill } from "@/components/GradientFill";
import { Icon, type IconName } from "@/components/Icon";
import type { WrappedPayload } from "@/domain/wrapped-payload";
import { getChartAxisMax } from "@/domain/wrapped-story";
import { PHOTO_COLORS } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/theme-context";
import { SPHERE_GRADIENTS, STORY_THEMES, type StoryTheme } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { StoryText } from "../story/StoryText";

interface Tile {
  count: number;
  nouns: [singular: string, plural: string];
  theme: StoryTheme;
}

const TILE_RADIUS = 22;

function listSmallTiles(payload: WrappedPayload): (Tile & { icon: IconName })[] {
  const { people, newFaces, places, flags, bestDate, badges } = STORY_THEMES;
  return [
    { count: payload.personCount, nouns: ["person", "people"], icon: "people", theme: people },
    { count: payload.newFaces.length, nouns: ["new face", "new faces"], icon: "happy", theme: newFaces },
    { count: payload.placeCount, nouns: ["place", "places"], icon: "location", theme: places },
    { count: payload.badgeCodes.length, nouns: ["badge", "badges"], icon: "ribbon", theme: badges },
    { count: payload.greenFlagCount, nouns: ["green flag", "green flags"], icon: "leaf", theme: flags },
    { count: payload.redFlagCount, nouns: ["red flag", "red flags"], icon: "flag", theme: bestDate },
  ];
}

/** The year's counts, each in the colours of a page. Counts of 0 are left out. It shows nothing that names a person. */
export function SummaryTiles({ payload }: { payload: WrappedPayload }): ReactNode {
  const { scale } = useStoryLayout();
  const smallTiles = listSmallTiles(payload).filter(({ count }) => count > 0);
  return (
    <View style={[styles.grid, { gap: 8 * scale }]}>
      {payload.dateCount === 0 ? (
        <NoDatesTile />
      ) : (
        <TileFrame
          tile={{ count: payload.dateCount, nouns: ["date", "dates"], theme: STORY_THEMES.totals }}
          isLarge
        >
          <MonthSparkline dateCountsByMonth={payload.dateCountsByMonth} />
        </TileFrame>
      )}
      {smallTiles.map((tile) => (
        <View key={tile.icon} style={{ flexGrow: 1, flexBasis: smallTiles.length === 4 ? "40%" : "28%" }}>
          <TileFrame tile={tile} isLarge={false}>
            <Icon name={tile.icon} size={20 * scale} style={{ color: tile.theme.accent }} />
          </TileFrame>
        </View>
      ))}
    </View>
  );
}

function TileFrame({
  tile,
  isLarge,
  children,
}: {
  tile: Tile;
  isLarge: boolean;
  children: ReactNode;
}): ReactNode {
  const { scale } = useStoryLayout();
  const { count, nouns, theme } = tile;
  const noun = nouns[count === 1 ? 0 : 1];
  return (
    <ColorSchemeContext value={theme.scheme}>
      <View
        accessible
        aria-label={`${count} ${noun}`}
        style={[isLarge ? styles.largeTile : styles.smallTile, { padding: (isLarge ? 18 : 13) * scale }]}
      >
        <GradientFill colors={theme.background} borderRadius={TILE_RADIUS * scale} />
        <View>
          <StoryText size={isLarge ? 72 : 34} weight="bold">
            {count}
          </StoryText>
          <StoryText size={isLarge ? 18 : 13} weight="medium" maxFontSizeMultiplier={1.4}>
            {noun}
          </StoryText>
        </View>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

function NoDatesTile(): ReactNode {
  const { scale } = useStoryLayout();
  const { scheme, background, accent } = STORY_THEMES.noDates;
  return (
    <ColorSchemeContext value={scheme}>
      <View accessible style={[styles.noDatesTile, { padding: 28 * scale }]}>
        <GradientFill colors={background} borderRadius={TILE_RADIUS * scale} />
        <GlossyCircle size={84 * scale} icon="sunny" colors={SPHERE_GRADIENTS.gold} />
        <StoryText size={72} weight="bold" color={accent} style={{ marginTop: 12 * scale }}>
          100%
        </StoryText>
        <StoryText size={18} weight="medium">
          me time
        </StoryText>
      </View>
    </ColorSchemeContext>
  );
}

function MonthSparkline({ dateCountsByMonth }: { dateCountsByMonth: number[] }): ReactNode {
  const { scale } = useStoryLayout();
  const maxCount = Math.max(...dateCountsByMonth);
  const axisMax = getChartAxisMax(dateCountsByMonth);
  return (
    <View style={[styles.sparkline, { gap: 4 * scale, maxWidth: 190 * scale }]}>
      {dateCountsByMonth.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: (6 + (92 * count) / axisMax) * scale,
              borderRadius: 6 * scale,
              opacity: count === maxCount ? 1 : 0.4,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  largeTile: { width: "100%", flexDirection: "row", justifyContent: "space-between", gap: 16 },
  noDatesTile: { width: "100%", alignItems: "center" },
  smallTile: { flexGrow: 1, flexDirection: "column-reverse", justifyContent: "flex-end", gap: 4 },
  sparkline: { flex: 1, flexDirection: "row", alignItems: "flex-end" },
  bar: { flex: 1, backgroundColor: PHOTO_COLORS.text },
});
