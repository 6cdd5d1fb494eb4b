import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { useOpenUrl } from "@/components/use-open-url";
import { createInstagramUrl, createPhoneUrl } from "@/domain/contact";
import type { Profile } from "@/domain/profile";
import { SPACING, useIsNarrow, useIsTwoPane } from "@/theme/layout";

export function ProfileActions({ profile: { id, phone, instagram } }: { profile: Profile }): ReactNode {
  const openUrl = useOpenUrl();
  const isNarrow = useIsNarrow();
  const isTwoPane = useIsTwoPane();
  return (
    <View style={styles.actions}>
      <Button
        icon={isNarrow ? undefined : "add"}
        label="Add a date"
        onPress={() => router.push(`/dates/new?profileId=${id}`)}
        // In the two-column header, Yoga would let a growing button take the title's width too.
        style={!isTwoPane && styles.growingButton}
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
  growingButton: { flexGrow: 1, flexShrink: 1 },
});
