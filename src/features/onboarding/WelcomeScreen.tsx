import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ScreenContainer } from "@/components/ScreenContainer";
import { SPACING } from "@/theme/layout";

import { PortraitStack } from "./PortraitStack";

export function WelcomeScreen(): ReactNode {
  return (
    <ScreenContainer>
      <View style={styles.introduction}>
        <PortraitStack />
        <View style={styles.texts}>
          <AppText variant="overline" align="center">
            Fondly
          </AppText>
          <AppText variant="title" role="heading" align="center" style={styles.title}>
            {"Your dating life,\nremembered."}
          </AppText>
          <AppText color="textSecondary" align="center">
            The people, the dates and how it really felt. Nobody reads it but you.
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button label="Continue as guest" onPress={() => router.push("/onboarding/home-address")} />
        <Button
          variant="secondary"
          icon="key-outline"
          label="Create account"
          onPress={() => router.push("/account/create")}
        />
        <View style={styles.returningActions}>
          <Button variant="plain" label="Sign in" onPress={() => router.push("/account/sign-in")} />
          <Button variant="plain" label="Restore an export" onPress={() => router.push("/restore")} />
        </View>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: "space-evenly", gap: SPACING.md },
  texts: { gap: 10, maxWidth: 300, alignSelf: "center" },
  title: { fontSize: 34, lineHeight: 39 },
  actions: { width: "100%", maxWidth: 400, alignSelf: "center", gap: 10, marginBottom: -SPACING.lg },
  returningActions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
