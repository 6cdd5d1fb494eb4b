import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, SPACING, useIsNarrow } from "@/theme/layout";

interface PeriodStepperProps {
  title: string;
  /** Tells screen readers what pressing the title does. */
  titleHint: string;
  /** Completes the arrows' labels: "Previous month". */
  periodName: string;
  onStep(offset: number): void;
  onPressTitle(): void;
}

export function PeriodStepper({
  title,
  titleHint,
  periodName,
  onStep,
  onPressTitle,
}: PeriodStepperProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="filled"
        icon="chevron-back"
        label={`Previous ${periodName}`}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={title}
        accessibilityHint={titleHint}
        onPress={onPressTitle}
        style={styles.titleButton}
      >
        <AppText
          variant={isNarrow ? "subheading" : "heading"}
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Touchable>
      <IconButton
        variant="filled"
        icon="chevron-forward"
        label={`Next ${periodName}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginBottom: SPACING.xs },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
