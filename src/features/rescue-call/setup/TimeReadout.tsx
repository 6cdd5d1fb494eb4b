import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";

export function TimeReadout({ value, detail }: { value: string; detail: string }): ReactNode {
  return (
    <View accessible>
      <AppText variant="title" weight="bold" align="center" maxFontSizeMultiplier={1.1} style={styles.value}>
        {value}
      </AppText>
      <AppText color="textSecondary" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 52, lineHeight: 62, letterSpacing: -1.6, fontVariant: ["tabular-nums"] },
});
