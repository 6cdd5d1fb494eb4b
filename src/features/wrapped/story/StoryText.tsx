import { type ComponentProps, type ReactNode, useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/AppText";
import { useEntranceProgress } from "@/components/Reveal";

import { useStoryLayout } from "./story-layout";

interface StoryTextProps extends Omit<ComponentProps<typeof AppText>, "color"> {
  /** The font size at scale 1. */
  size: number;
  color?: string;
}

/** Scaling down stops at this size, so that small phones stay legible. */
const MIN_SCALED_FONT_SIZE = 14;
const HEADLINE_FONT_SIZE = 24;
const DISPLAY_FONT_SIZE = 56;
/** The font's ascent plus descent. A phone clips descenders at a smaller line height. */
const HEADLINE_LINE_HEIGHT_RATIO = 1.2;

/** Text that follows the story's scale. Larger sizes are tighter and grow less with the system's text size. */
export function StoryText({
  size,
  color,
  weight = "semibold",
  style,
  ...textProps
}: StoryTextProps): ReactNode {
  const { scale, isImage } = useStoryLayout();
  const fontSize = Math.max(size * scale, isImage ? 0 : Math.min(size, MIN_SCALED_FONT_SIZE));
  const isHeadline = size >= HEADLINE_FONT_SIZE;
  const letterSpacing = -0.035 * fontSize;
  return (
    <AppText
      weight={weight}
      color="textPrimary"
      allowFontScaling={!isImage && size < DISPLAY_FONT_SIZE}
      maxFontSizeMultiplier={isHeadline ? 1.3 : 2}
      style={[
        { fontSize, lineHeight: Math.ceil(fontSize * (isHeadline ? HEADLINE_LINE_HEIGHT_RATIO : 1.35)) },
        // iOS also applies the spacing after the last glyph, and would clip that glyph without the padding.
        isHeadline && { letterSpacing, paddingRight: -letterSpacing },
        color !== undefined && { color },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Counts up to `value`. Give an ancestor a label with the final value, for screen readers. */
export function CountingText({ value, ...textProps }: StoryTextProps & { value: number }): ReactNode {
  const progress = useEntranceProgress(200, 1300);
  const [remainingCount, setRemainingCount] = useState(0);
  useAnimatedReaction(
    () => Math.floor(value * (1 - progress.get())),
    (count, previousCount) => {
      if (count !== previousCount) scheduleOnRN(setRemainingCount, count);
    },
  );
  return (
    <StoryText weight="bold" {...textProps}>
      {value - remainingCount}
    </StoryText>
  );
}
