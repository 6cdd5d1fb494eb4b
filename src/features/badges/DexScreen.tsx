import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Touchable } from "@/components/Touchable";
import { listDexEntries } from "@/db/dex";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { BADGE_GROUPS, type BadgeCode } from "@/domain/badges";
import { PHOTO_COLORS } from "@/theme/colors";
import { MIN_TOUCH_SIZE, SPACING, useIsTwoPane } from "@/theme/layout";
import { STORY_THEMES } from "@/theme/wrapped-colors";

import { BadgeGroupSection } from "./BadgeGroupSection";
import { BadgeSheet } from "./BadgeSheet";
import { DexSummary } from "./DexSummary";

const TWO_PANE_GROUPS = [BADGE_GROUPS.slice(0, 2), BADGE_GROUPS.slice(2)];

export function DexScreen(): ReactNode {
  const isTwoPane = useIsTwoPane();
  const dexQuery = useDatabaseQuery(["dex"], listDexEntries);
  const [selectedCode, setSelectedCode] = useState<BadgeCode | null>(null);
  const selectedEntry = dexQuery.data?.find(({ code }) => code === selectedCode);

  return (
    <ScreenContainer
      isFullWidth={isTwoPane}
      header={
        <ScreenHeader overline="Your collection" title="The Dex">
          <WrappedButton />
        </ScreenHeader>
      }
    >
      <QueryContent query={dexQuery}>
        {(entries) => (
          <View style={styles.panes}>
            {(isTwoPane ? TWO_PANE_GROUPS : [BADGE_GROUPS]).map((groups, paneIndex) => (
              <View key={paneIndex} style={styles.pane}>
                {paneIndex === 0 && <DexSummary entries={entries} onSelect={setSelectedCode} />}
                {groups.map((group) => (
                  <BadgeGroupSection
                    key={group}
                    group={group}
                    entries={entries.filter((entry) => entry.group === group)}
                    onSelect={setSelectedCode}
                  />
                ))}
              </View>
            ))}
          </View>
        )}
      </QueryContent>
      {selectedEntry && <BadgeSheet entry={selectedEntry} onClose={() => setSelectedCode(null)} />}
    </ScreenContainer>
  );
}

function WrappedButton(): ReactNode {
  return (
    <Touchable
      aria-label="Wrapped"
      haptic="selection"
      onPress={() => router.push("/settings/wrapped")}
      style={styles.wrappedButton}
    >
      <GradientFill colors={STORY_THEMES.totals.background} borderRadius={MIN_TOUCH_SIZE / 2} />
      <Icon name="gift" size={17} style={styles.wrappedLabel} />
      <AppText weight="semibold" maxFontSizeMultiplier={1.2} style={styles.wrappedLabel}>
        Wrapped
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: "row", gap: SPACING.screenEdge },
  pane: { flex: 1, gap: SPACING.md },
  wrappedButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
  },
  wrappedLabel: { color: PHOTO_COLORS.text },
});
