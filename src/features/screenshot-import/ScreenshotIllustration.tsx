import type { ReactNode } from "react";
import { View } from "react-native";

import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { PHOTO_COLORS, PORTRAIT_GRADIENTS } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

/** A sketch of a profile page, with the handle and the name outlined. */
export function ScreenshotIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.page}>
      <View style={[styles.outline, { width: 88 }]}>
        <View style={styles.text} />
      </View>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <GradientFill colors={PORTRAIT_GRADIENTS.peach} borderRadius={RADII.round} />
          <Icon name="person" size={26} style={{ color: PHOTO_COLORS.text }} />
        </View>
        <View style={styles.details}>
          <View style={[styles.outline, { width: 96 }]}>
            <View style={styles.text} />
          </View>
          <View style={styles.row}>
            <View style={styles.block} />
            <View style={styles.block} />
            <View style={styles.block} />
          </View>
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.block} />
        <View style={styles.block} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    alignSelf: "center",
    width: 216,
    gap: SPACING.md,
    marginBottom: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.photo,
    backgroundColor: colors.surfaceSelected,
    boxShadow: colors.cardShadow,
    transform: [{ rotate: "-3deg" }],
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  avatar: { width: 56, height: 56, alignItems: "center", justifyContent: "center" },
  details: { flex: 1, gap: SPACING.sm },
  outline: { padding: 5, borderRadius: 8, borderWidth: 1.5, borderColor: colors.accent },
  text: { height: 7, borderRadius: 4, backgroundColor: colors.textSecondary },
  block: { flex: 1, height: 18, borderRadius: 6, backgroundColor: colors.divider },
}));
