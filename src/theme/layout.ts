import { useWindowDimensions } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screenEdge: 20, xl: 30 };
export const RADII = { card: 26, photo: 20, field: 16, round: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The widest that a single column of content grows on a tablet. */
export const MAX_COLUMN_WIDTH = 620;

const TWO_PANE_MIN_WIDTH = 700;

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}

const NARROW_MAX_WIDTH = 360;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_MAX_WIDTH;
}
