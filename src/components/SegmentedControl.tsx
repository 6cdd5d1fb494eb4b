import type { ReactNode } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              weight="medium"
              color={isSelected ? "textPrimary" : "textSecondary"}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected, boxShadow: colors.selectionShadow },
  label: { fontSize: 14 },
}));
