import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GlassFill } from "@/components/GlassFill";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/theme/layout";

export interface MediaAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

const BAR_HEIGHT = 64;

/** The actions on a selection, or on the item in the viewer. */
export function MediaActionBar({ actions }: { actions: MediaAction[] }): ReactNode {
  return (
    <View role="toolbar" style={styles.bar}>
      <GlassFill borderRadius={BAR_HEIGHT / 2} />
      {actions.map(({ icon, label, isDestructive, disabled, onPress }) => {
        const color = isDestructive ? "negative" : "textPrimary";
        return (
          <Touchable
            key={label}
            aria-label={label}
            disabled={disabled}
            haptic="selection"
            onPress={onPress}
            style={styles.action}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText
              variant="caption"
              weight="medium"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.25}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    paddingHorizontal: SPACING.sm,
  },
  action: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  label: { fontSize: 12, lineHeight: 15 },
});
