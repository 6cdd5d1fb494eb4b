import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Reveal } from "@/components/Reveal";
import { SectionHeader } from "@/components/SectionHeader";
import { Touchable } from "@/components/Touchable";
import type { BadgeCode, BadgeGroup } from "@/domain/badges";
import { type DexEntry, formatBadgeProgress } from "@/domain/dex";
import { RADII, SPACING, useIsTwoPane } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { BadgeMedal, LockedMedal } from "./BadgeMedal";

const MEDAL_SIZE = 60;

interface BadgeGroupSectionProps {
  group: BadgeGroup;
  entries: DexEntry[];
  onSelect(code: BadgeCode): void;
}

/** Groups have 3, 6 or 12 badges, so only the zodiac fills rows of four. Large text needs wider cells. */
function useColumnCount(group: BadgeGroup): number {
  const { width, fontScale } = useWindowDimensions();
  const relativeWidth = width / (useIsTwoPane() ? 2 : 1) / fontScale;
  if (relativeWidth < 280) return 2;
  return group === "Zodiac" && relativeWidth >= 350 ? 4 : 3;
}

export function BadgeGroupSection({ group, entries, onSelect }: BadgeGroupSectionProps): ReactNode {
  const styles = useStyles();
  const columnCount = useColumnCount(group);
  const earnedCount = entries.filter(({ earnedBadge }) => earnedBadge).length;
  return (
    <>
      <SectionHeader title={group} detail={`${earnedCount} of ${entries.length}`} />
      <Card style={styles.grid}>
        {entries.map((entry, index) => (
          <Touchable
            key={entry.code}
            aria-label={`${entry.name}, ${entry.earnedBadge ? "earned" : formatBadgeProgress(entry).toLowerCase()}`}
            haptic="selection"
            onPress={() => onSelect(entry.code)}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <BadgeCellContent entry={entry} delayMs={index * 35} />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

function formatTag({ earnedBadge, progress, target }: DexEntry): string | null {
  if (!earnedBadge && progress === target) return "Next date";
  if (target === 1) return null;
  return earnedBadge ? String(target) : `${progress}/${target}`;
}

function BadgeCellContent({ entry, delayMs }: { entry: DexEntry; delayMs: number }): ReactNode {
  const styles = useStyles();
  const tag = formatTag(entry);
  const textColor = entry.earnedBadge ? "textPrimary" : "textSecondary";
  return (
    <>
      {entry.earnedBadge ? (
        <Reveal effect="zoom" delayMs={delayMs}>
          <BadgeMedal code={entry.code} size={MEDAL_SIZE} />
        </Reveal>
      ) : (
        <LockedMedal entry={entry} size={MEDAL_SIZE} />
      )}
      {tag !== null && (
        <View style={styles.tag}>
          <AppText weight="semibold" color={textColor} maxFontSizeMultiplier={1.2} style={styles.tagText}>
            {tag}
          </AppText>
        </View>
      )}
      <AppText variant="caption" weight="medium" color={textColor} align="center" style={styles.name}>
        {entry.name}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 0,
    rowGap: 14,
    paddingHorizontal: SPACING.sm,
  },
  cell: { alignItems: "center", gap: 11 },
  tag: {
    position: "absolute",
    top: MEDAL_SIZE - 9,
    minWidth: 24,
    alignItems: "center",
    paddingHorizontal: 6,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.sheetBackground,
    boxShadow: colors.selectionShadow,
  },
  tagText: { fontSize: 11, lineHeight: 15 },
  name: { fontSize: 12, lineHeight: 16 },
}));
