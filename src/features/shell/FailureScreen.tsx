import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, useColorScheme, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenBackground } from "@/components/ScreenBackground";
import { SPACING } from "@/theme/layout";
import { ColorSchemeContext } from "@/theme/theme-context";

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app, so it depends on neither the database nor navigation. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(() => hideSplashScreen(), []);

  return (
    <ColorSchemeContext value={scheme}>
      <View style={styles.screen}>
        <ScreenBackground />
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState icon="alert-circle-outline" title={title} message={message}>
            <Button label="Try again" onPress={onRetry} />
          </EmptyState>
        </ScrollView>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.screenEdge,
    paddingVertical: 2 * SPACING.xl,
  },
});
