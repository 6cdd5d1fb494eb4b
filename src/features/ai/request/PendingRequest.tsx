import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { GlossyCircle } from "@/components/GlossyCircle";
import { PHOTO_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/layout";

export function PendingRequest({
  message,
  providerName,
}: {
  message: string;
  providerName: string;
}): ReactNode {
  return (
    <EmptyState
      title={message}
      message={`Waiting for ${providerName}. This can take a few seconds.`}
      illustration={
        <View style={styles.illustration}>
          <GlossyCircle size={56}>
            <ActivityIndicator aria-label="Loading" color={PHOTO_COLORS.text} />
          </GlossyCircle>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: "center", marginBottom: SPACING.xs } });
