import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Reveal } from "@/components/Reveal";
import type { WrappedStory } from "@/domain/wrapped-story";

import { COLUMN_GAP, useStoryLayout } from "./story-layout";
import { StoryText } from "./StoryText";

export interface PageProps {
  story: WrappedStory;
}

/** Puts `headline` above the figure in `children`, or beside it on a wide window. */
export function StoryPage({ headline, children }: { headline: ReactNode; children: ReactNode }): ReactNode {
  const { scale, columnWidth, isWide } = useStoryLayout();
  return (
    <View style={isWide ? styles.row : { gap: 26 * scale }}>
      <View style={[{ width: columnWidth }, isWide && styles.sideHeadline]}>{headline}</View>
      <View style={{ width: columnWidth, justifyContent: "center" }}>{children}</View>
    </View>
  );
}

interface HeadlineProps {
  title: string;
  message: string;
  /** Applies only above the figure. */
  isCentered?: boolean;
}

export function Headline({ title, message, isCentered = false }: HeadlineProps): ReactNode {
  const { scale, isWide } = useStoryLayout();
  const align = isCentered && !isWide ? "center" : undefined;
  return (
    <View style={{ gap: 8 * scale }}>
      <Reveal>
        <StoryText role="heading" size={isWide ? 54 : 42} weight="bold" align={align}>
          {title}
        </StoryText>
      </Reveal>
      <Reveal delayMs={160}>
        <StoryText size={17} weight="regular" align={align}>
          {message}
        </StoryText>
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: COLUMN_GAP },
  // The limit keeps the headline on the first screen beside a figure that scrolls.
  sideHeadline: { maxHeight: 620, justifyContent: "center" },
});
