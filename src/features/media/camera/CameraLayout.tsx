import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { navigateBack } from "@/components/navigate-back";
import { useScreenPadding } from "@/components/use-screen-padding";
import { RADII, SPACING } from "@/theme/layout";
import { MEDIA_COLORS } from "@/theme/media-colors";

interface CameraLayoutProps {
  /** Shown after the close button. */
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function CameraLayout({ header, footer, children }: CameraLayoutProps): ReactNode {
  const padding = useScreenPadding();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { paddingTop: padding.top, paddingBottom: padding.bottomInset }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, { paddingHorizontal: padding.horizontal }]}>
        <IconButton icon="close" label="Close" onPress={navigateBack} />
        {header}
      </View>
      <View style={styles.frame}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.md, backgroundColor: MEDIA_COLORS.backdrop },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    minHeight: 52,
  },
  frame: { flex: 1, overflow: "hidden", borderRadius: RADII.card },
  footer: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.screenEdge,
  },
});
