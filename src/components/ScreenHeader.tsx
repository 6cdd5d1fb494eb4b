import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigate-back";

interface ScreenHeaderProps {
  overline: string;
  title: string;
  /** "back" for a pushed screen, "close" for an editor. A tab has neither. */
  navigation?: "back" | "close";
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ overline, title, navigation, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {navigation === "back" && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      {navigation === "close" && <IconButton icon="close" label="Close" onPress={navigateBack} />}
      <View style={styles.titles}>
        <AppText variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {overline}
        </AppText>
        <AppText variant="title" role="heading" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
});
