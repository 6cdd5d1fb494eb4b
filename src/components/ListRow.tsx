import type { ReactNode } from "react";
import { type AccessibilityProps, View } from "react-native";

import { SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown in place of the chevron; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} color={isDestructive ? "negative" : "textPrimary"} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="subheading" color={isDestructive ? "negative" : "textPrimary"}>
          {title}
        </AppText>
        {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  iconTile: {
    width: 40,
    height: 40,
    borderRadius: 14,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inputBackground,
  },
  texts: { flex: 1, gap: 1 },
}));
