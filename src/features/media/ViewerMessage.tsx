import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { COLORS } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";

import { useViewer } from "./viewer-context";

export interface ViewerMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Keeps the middle of a thumbnail behind the card visible. */
  isAtBottom?: boolean;
  children?: ReactNode;
}

/** The loading or error state of a viewer page. */
export function ViewerMessage({ icon, title, message, isAtBottom, children }: ViewerMessageProps): ReactNode {
  const { barInsets } = useViewer();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, barInsets]}
      contentContainerStyle={[styles.page, isAtBottom && { justifyContent: "flex-end" }]}
    >
      <View aria-live="polite" style={styles.card}>
        <View style={styles.heading}>
          <Icon name={icon} size={22} />
          <AppText variant="subheading" role="heading" style={{ flexShrink: 1 }}>
            {title}
          </AppText>
        </View>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.screenEdge },
  card: {
    width: "100%",
    maxWidth: 320,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.dark.sheetBackground,
  },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
});
