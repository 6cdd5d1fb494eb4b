import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";

interface SuggestionRowProps {
  icon: IconName;
  title: string;
  detail: string;
  isLoading?: boolean;
  onPress(): void;
}

export const SUGGESTION_ROW_HEIGHT = 48;

export function SuggestionRow({
  icon,
  title,
  detail,
  isLoading = false,
  onPress,
}: SuggestionRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={detail === "" ? title : `${title}, ${detail}`}
      aria-busy={isLoading}
      haptic="selection"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.iconTile}>
        {isLoading ? <ActivityIndicator aria-hidden color={colors.textPrimary} /> : <Icon name={icon} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        {detail !== "" && (
          <AppText variant="caption" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SUGGESTION_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  iconTile: {
    width: 40,
    height: 40,
    borderRadius: 14,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inputBackground,
  },
  texts: { flex: 1 },
}));
