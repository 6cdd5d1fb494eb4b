import type { ReactNode } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.line} />
      {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="caption" color="textPrimary" weight="medium">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The row is as tall as a touch target, and overlaps the gaps around it.
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingHorizontal: 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  title: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
