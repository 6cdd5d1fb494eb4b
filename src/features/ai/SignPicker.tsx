import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ZodiacIcon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { formatZodiacSign, ZODIAC_SIGNS, type ZodiacSign } from "@/domain/zodiac";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

interface SignPickerProps {
  value: ZodiacSign | null;
  onChange(sign: ZodiacSign): void;
}

/** Fits "Sagittarius" at the default text size. */
const MIN_TILE_WIDTH = 80;

export function SignPicker({ value, onChange }: SignPickerProps): ReactNode {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label="Your sign" style={styles.grid}>
      {ZODIAC_SIGNS.map((sign) => {
        const color = sign === value ? "buttonText" : "textPrimary";
        return (
          <Touchable
            key={sign}
            role="radio"
            aria-label={formatZodiacSign(sign)}
            aria-checked={sign === value}
            haptic="selection"
            onPress={() => onChange(sign)}
            style={[styles.tile, { minWidth }, sign === value && styles.selectedTile]}
          >
            <ZodiacIcon sign={sign} size={24} color={color} />
            <AppText variant="caption" weight="medium" color={color}>
              {formatZodiacSign(sign)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.inputBackground,
  },
  selectedTile: { backgroundColor: colors.buttonBackground[1] },
}));
