import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import type { DayContents } from "@/domain/calendar";
import type { DateStatus } from "@/domain/date-entry";
import { RADII, SPACING } from "@/theme/layout";
import { useTheme } from "@/theme/theme-context";

/** Each kind is also its label in the legend. */
type MarkerKind = DateStatus | "birthday" | "memory";

const MAX_MARKER_COUNT = 4;
const PERMANENT_LEGEND_KINDS: MarkerKind[] = ["done", "planned", "birthday"];

/** Dots give way to the icons when a day has more than fits in its cell. */
function listMarkerKinds({ dates, birthdays, memoryCount }: DayContents): MarkerKind[] {
  const iconKinds: MarkerKind[] = [];
  if (birthdays.length > 0) iconKinds.push("birthday");
  if (memoryCount > 0) iconKinds.push("memory");
  return [...dates.slice(0, MAX_MARKER_COUNT - iconKinds.length).map(({ status }) => status), ...iconKinds];
}

interface MarkerStyleProps {
  isSelected?: boolean;
  isLarge?: boolean;
}

function Marker({
  kind,
  isSelected = false,
  isLarge = false,
}: MarkerStyleProps & { kind: MarkerKind }): ReactNode {
  const { colors } = useTheme();
  const iconSize = isLarge ? 12 : 10;
  if (kind === "birthday")
    return <Icon name="gift" size={iconSize} color={isSelected ? "buttonText" : "negative"} />;
  if (kind === "memory")
    return <Icon name="image" size={iconSize} color={isSelected ? "buttonText" : "textSecondary"} />;

  const color = isSelected ? colors.buttonText : colors.textPrimary;
  const size = isLarge ? 7 : 6;
  return (
    <View
      style={{
        width: size,
        height: kind === "cancelled" ? 2 : size,
        borderRadius: RADII.round,
        borderWidth: 1,
        borderColor: color,
        backgroundColor: kind === "planned" ? "transparent" : color,
      }}
    />
  );
}

export function DayMarkers({
  contents,
  ...styleProps
}: MarkerStyleProps & { contents: DayContents | undefined }): ReactNode {
  return (
    <View style={[styles.markers, styleProps.isLarge && styles.largeMarkers]}>
      {contents &&
        listMarkerKinds(contents).map((kind, index) => <Marker key={index} kind={kind} {...styleProps} />)}
    </View>
  );
}

/** Explains the usual markers, and any other that one of `days` shows. */
export function MarkerLegend({ days }: { days: DayContents[] }): ReactNode {
  const kinds = new Set([...PERMANENT_LEGEND_KINDS, ...days.flatMap(listMarkerKinds)]);
  return (
    <View aria-hidden style={styles.legend}>
      {[...kinds].map((kind) => (
        <View key={kind} style={styles.legendItem}>
          <Marker kind={kind} />
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {kind}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { height: 11, flexDirection: "row", alignItems: "center", gap: 2 },
  largeMarkers: { height: 15, gap: SPACING.xs },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingTop: 2,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 5 },
});
