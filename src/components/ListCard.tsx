import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/layout";

import { Card } from "./Card";

/** A card of `ListRow`s. Each row draws the divider above itself, and the card clips the first one. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingHorizontal: 0 },
  clip: { overflow: "hidden", paddingHorizontal: SPACING.lg },
  rows: { marginTop: -1 },
});
