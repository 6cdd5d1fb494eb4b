import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { WrappedStory } from "@/domain/wrapped-story";

/** The story's title, with `children` as its buttons. */
export function StoryHeader({ story, children }: { story: WrappedStory; children: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="overline" color="textPrimary" maxFontSizeMultiplier={1.3}>
          {story.year} {story.state === "inProgress" ? "so far" : "Wrapped"}
        </AppText>
        {story.state === "unsaved" && (
          <AppText variant="caption" color="textPrimary" maxFontSizeMultiplier={1.3}>
            Not saved yet
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginTop: 2, marginRight: -10 },
  titles: { flex: 1 },
});
