import { router } from "expo-router";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { GradientFill } from "@/components/GradientFill";
import { Icon, type IconName } from "@/components/Icon";
import { type Gradient, PHOTO_COLORS, PORTRAIT_GRADIENTS } from "@/theme/colors";
import { SPACING } from "@/theme/layout";

export function EmptyGallery(): ReactNode {
  return (
    <View style={styles.container}>
      <EmptyState
        title="No profiles yet"
        message="Add someone you're seeing. A name is all it takes."
        illustration={
          <View style={styles.illustration}>
            <SampleCard icon="person" colors={PORTRAIT_GRADIENTS.periwinkle} style={styles.leftCard} />
            <SampleCard icon="person" colors={PORTRAIT_GRADIENTS.sage} style={styles.rightCard} />
            <SampleCard icon="heart" colors={PORTRAIT_GRADIENTS.peach} />
          </View>
        }
      >
        <Button icon="add" label="Add a profile" onPress={() => router.push("/profiles/new")} />
        <Button
          variant="secondary"
          icon="logo-instagram"
          label="From Instagram screenshot"
          onPress={() => router.push("/profiles/from-screenshot")}
        />
      </EmptyState>
    </View>
  );
}

function SampleCard({
  icon,
  colors,
  style,
}: {
  icon: IconName;
  colors: Gradient;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View style={[styles.card, style]}>
      <GradientFill colors={colors} borderRadius={14} />
      <Icon name={icon} size={30} style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    justifyContent: "center",
    paddingBottom: SPACING.xl,
  },
  illustration: { height: 124, marginTop: SPACING.lg, alignItems: "center" },
  card: {
    position: "absolute",
    width: 78,
    height: 102,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    borderWidth: 4,
    borderColor: PHOTO_COLORS.text,
  },
  leftCard: { transform: [{ translateX: -62 }, { translateY: 6 }, { rotate: "-10deg" }] },
  rightCard: { transform: [{ translateX: 62 }, { translateY: 6 }, { rotate: "10deg" }] },
  icon: { color: PHOTO_COLORS.text },
});
