import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme/layout";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface StatisticProps {
  value: string;
  label: string;
  onPress?(): void;
}

/** A figure above its label, as one cell of a row. */
export function Statistic({ value, label, onPress }: StatisticProps): ReactNode {
  const content = (
    <>
      <AppText variant="heading" maxFontSizeMultiplier={1.4}>
        {value}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.4} style={onPress && styles.link}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  link: { textDecorationLine: "underline" },
});
