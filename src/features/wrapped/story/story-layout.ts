import { createContext, use } from "react";

export interface StoryLayout {
  /** Multiplies every length on a page. It is 1 on a 390 × 844 window. */
  scale: number;
  /** The width available to a page's figure. */
  columnWidth: number;
  /** True when the headline and the figure are side by side. */
  isWide: boolean;
  /** True in the share image, whose text must not depend on the device or its text size. */
  isImage?: boolean;
}

const REFERENCE_COLUMN_WIDTH = 350;
const REFERENCE_CONTENT_HEIGHT = 694;
const CONTROLS_HEIGHT = 150;
const MIN_SCALE = 0.64;
const MAX_SCALE = 1.4;
const MAX_COLUMN_WIDTH = 480;
export const COLUMN_GAP = 48;

/** `contentWidth` is the window's width without its horizontal padding. */
export function calculateStoryLayout(contentWidth: number, windowHeight: number): StoryLayout {
  const isWide = contentWidth > windowHeight;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, isWide ? (contentWidth - COLUMN_GAP) / 2 : contentWidth);
  // Beside the headline, the figure has the page's whole height to itself.
  const heightScale = ((windowHeight - CONTROLS_HEIGHT) / REFERENCE_CONTENT_HEIGHT) * (isWide ? 1.3 : 1);
  const scale = Math.max(MIN_SCALE, Math.min(MAX_SCALE, columnWidth / REFERENCE_COLUMN_WIDTH, heightScale));
  return { scale, columnWidth, isWide };
}

export const StoryLayoutContext = createContext<StoryLayout>({
  scale: 1,
  columnWidth: REFERENCE_COLUMN_WIDTH,
  isWide: false,
});

export function useStoryLayout(): StoryLayout {
  return use(StoryLayoutContext);
}
