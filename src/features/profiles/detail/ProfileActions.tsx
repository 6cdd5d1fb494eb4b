import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { createInstagramUrl, createPhoneUrl } from "@/domain/contact";
import type { Profile } from "@/domain/profile";
import { SPACING, useIsNarrow } from "@/theme/layout";

import { useOpenContactUrl } from "./use-open-contact-url";

export function ProfileActions({ profile: { id, phone, instagram } }: { profile: Profile }): ReactNode {
  const openUrl = useOpenContactUrl();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.actions}>
      <Button
        icon={isNarrow ? undefined : "add"}
        label="Add a date"
        onPress={() => router.push(`/dates/new?profileId=${id}`)}
        style={styles.primaryButton}
      />
      {phone !== null && (
        <>
          <IconButton
            variant="filled"
            icon="chatbubble-outline"
            label="Text"
            onPress={() => openUrl(createPhoneUrl("sms", phone))}
          />
          <IconButton
            variant="filled"
            icon="call-outline"
            label="Call"
            onPress={() => openUrl(createPhoneUrl("tel", phone))}
          />
        </>
      )}
      {instagram !== null && (
        <IconButton
          variant="filled"
          icon="logo-instagram"
          label="Open Instagram"
          onPress={() => openUrl(createInstagramUrl(instagram))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  primaryButton: { flexGrow: 1, flexShrink: 1 },
});
