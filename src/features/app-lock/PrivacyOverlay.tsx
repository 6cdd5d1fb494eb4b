import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenBackground } from "@/components/ScreenBackground";
import { useTheme } from "@/theme/theme-context";

/** An opaque layer over the whole journal. */
export function PrivacyOverlay({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      testID="privacy-overlay"
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.background[0] }]}
    >
      <ScreenBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { alignItems: "center", justifyContent: "center" } });
