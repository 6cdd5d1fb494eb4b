import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { TAB_BAR_MAX_WIDTH, useScreenPadding } from "@/components/use-screen-padding";

import { ProfilePreview } from "./ProfilePreview";

export const PREVIEW_PANE_WIDTH = 340;

export function PreviewPane({
  profileId,
  onOpen,
}: {
  profileId: string;
  onOpen(profileId: string): void;
}): ReactNode {
  const padding = useScreenPadding();
  const spaceBesideTabBar = (useWindowDimensions().width - TAB_BAR_MAX_WIDTH) / 2;
  const isBesideTabBar = spaceBesideTabBar > PREVIEW_PANE_WIDTH + padding.horizontal;
  return (
    <Card style={[styles.pane, { marginBottom: isBesideTabBar ? padding.bottomInset : padding.bottom }]}>
      <ScrollView showsVerticalScrollIndicator={false}>
        <ProfilePreview profileId={profileId} />
      </ScrollView>
      <Button label="Open profile" onPress={() => onOpen(profileId)} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flexShrink: 1, gap: 0, padding: 7 },
  button: { margin: 9 },
});
