import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MAX_SCORE } from "@/domain/fields";
import { useServices } from "@/services/services-context";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { ProgressBar } from "./ProgressBar";
import { Touchable } from "./Touchable";

interface ScoreSliderProps {
  label: string;
  /** 0 to 10, or null while unrated. */
  value: number | null;
  onValueChange(value: number | null): void;
}

const THUMB_SIZE = 30;
const DRAG_THRESHOLD = 6;

/** Sets a score with one tap or a drag. A vertical drag scrolls the screen instead. */
export function ScoreSlider({ label, value, onValueChange }: ScoreSliderProps): ReactNode {
  const { playHaptic } = useServices();
  const styles = useStyles();
  const [sliderWidth, setSliderWidth] = useState(0);
  const fraction = (value ?? 0) / MAX_SCORE;

  function selectScore(unboundedScore: number): void {
    const score = Math.min(MAX_SCORE, Math.max(0, Math.round(unboundedScore)));
    if (score === value) return;
    playHaptic("selection");
    onValueChange(score);
  }

  function selectPosition({ x }: { x: number }): void {
    selectScore(((x - THUMB_SIZE / 2) / (sliderWidth - THUMB_SIZE)) * MAX_SCORE);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPosition),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(selectPosition),
  );

  return (
    <View>
      <View style={styles.header}>
        <AppText aria-hidden variant="overline" style={styles.label}>
          {label}
        </AppText>
        {value === null ? (
          <AppText aria-hidden variant="caption">
            Not rated
          </AppText>
        ) : (
          <>
            <Touchable
              aria-label={`Clear ${label}`}
              onPress={() => onValueChange(null)}
              style={styles.clearButton}
            >
              <AppText variant="caption">Clear</AppText>
            </Touchable>
            <AppText aria-hidden variant="heading">
              {value}
              <AppText variant="caption" weight="medium">{` / ${MAX_SCORE}`}</AppText>
            </AppText>
          </>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS derives no trait from role="slider", so VoiceOver could not change the value.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={MAX_SCORE}
          aria-valuenow={value ?? 0}
          aria-valuetext={value === null ? "Not rated" : `${value} out of ${MAX_SCORE}`}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectScore((value ?? 0) + (nativeEvent.actionName === "increment" ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setSliderWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <ProgressBar fraction={fraction} />
          <View style={styles.thumbRange}>
            <View style={[styles.thumb, { left: `${fraction * 100}%` }]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  label: { flex: 1 },
  clearButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  slider: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  thumbRange: { position: "absolute", left: 0, right: THUMB_SIZE, height: THUMB_SIZE },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: "white",
    boxShadow: `${colors.selectionShadow}, ${colors.raisedShadow}`,
  },
}));
