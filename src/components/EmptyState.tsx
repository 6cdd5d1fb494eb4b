import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Explains an empty, failed or blocked view. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        {illustration}
        {icon && (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={26} />
          </View>
        )}
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.screenEdge, paddingHorizontal: SPACING.screenEdge, paddingVertical: 24 },
  explanation: { gap: SPACING.sm },
  iconCircle: {
    alignSelf: "center",
    width: 56,
    height: 56,
    marginBottom: SPACING.xs,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inputBackground,
  },
  actions: { width: "100%", maxWidth: 380, alignSelf: "center", gap: 10 },
}));
