import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { GlassFill } from "./GlassFill";
import { GlossyCircle } from "./GlossyCircle";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { TAB_BAR_HEIGHT, TAB_BAR_MAX_WIDTH, useScreenPadding } from "./use-screen-padding";

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

interface TabBarProps {
  tabs: Tab[];
  selectedRouteName: string | undefined;
  onSelectTab(routeName: string): void;
  onPressCenter(): void;
}

export function TabBar({ tabs, selectedRouteName, onSelectTab, onPressCenter }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { bottomInset } = useScreenPadding();

  function renderTab({ routeName, label, icon }: Tab): ReactNode {
    const isSelected = routeName === selectedRouteName;
    const color = isSelected ? "textPrimary" : "textSecondary";
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        haptic="selection"
        onPress={() => onSelectTab(routeName)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <Icon name={icon} size={22} color={color} />
        <AppText
          color={color}
          weight="medium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { bottom: bottomInset }]}>
      <View style={styles.bar}>
        <GlassFill borderRadius={TAB_BAR_HEIGHT / 2} />
        <View role="tablist" style={styles.tabGroup}>
          {tabs.slice(0, tabs.length / 2).map(renderTab)}
        </View>
        <Touchable
          aria-label="Quick actions"
          haptic="impact"
          onPress={onPressCenter}
          style={styles.centerButton}
        >
          <GlossyCircle size={58} icon="heart" />
        </Touchable>
        <View role="tablist" style={styles.tabGroup}>
          {tabs.slice(tabs.length / 2).map(renderTab)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: TAB_BAR_MAX_WIDTH,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 6,
    borderRadius: TAB_BAR_HEIGHT / 2,
    boxShadow: `${colors.cardShadow}, ${colors.selectionShadow}`,
  },
  tabGroup: { flex: 1, flexDirection: "row" },
  tab: { flex: 1, height: 52, alignItems: "center", justifyContent: "center", gap: 1, borderRadius: 26 },
  selectedTab: { backgroundColor: colors.surfaceSelected, boxShadow: colors.selectionShadow },
  label: { fontSize: 11, lineHeight: 14 },
  centerButton: { marginHorizontal: 5, marginTop: -14 },
}));
