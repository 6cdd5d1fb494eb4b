import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";

export function Card({ title, style, children, ...viewProps }: ViewProps & { title?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="overline" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
  },
}));
