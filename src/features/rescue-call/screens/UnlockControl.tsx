import { type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/services/services-context";
import { NEUTRAL_SCREEN_COLORS } from "@/theme/call-theme";
import { RADII, SPACING } from "@/theme/layout";

import { useCallController } from "../call-controller-context";
import { CallText } from "./CallText";

const HOLD_DURATION_MS = 700;
const MENU_TIMEOUT_MS = 6000;

/** Takes a hold and then a tap somewhere else: a cheek or a pocket can produce either one alone. */
export function UnlockControl({ canCancel }: { canCancel: boolean }): ReactNode {
  const { playHaptic } = useServices();
  const { sendEvents } = useCallController();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(() => {
    if (!isMenuOpen) return;
    const timer = setTimeout(() => setIsMenuOpen(false), MENU_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isMenuOpen]);

  function openMenu(): void {
    playHaptic("impact");
    setIsMenuOpen(true);
  }

  return (
    <View style={styles.control}>
      {isMenuOpen && canCancel && (
        <Touchable onPress={() => sendEvents("cancel")} style={styles.menuButton}>
          <CallText size={17}>Cancel call</CallText>
        </Touchable>
      )}
      {isMenuOpen && (
        <Touchable onPress={() => sendEvents("showJournal")} style={styles.menuButton}>
          <CallText size={17}>Open app</CallText>
        </Touchable>
      )}
      <Pressable
        role="button"
        aria-label="Hold to unlock"
        delayLongPress={HOLD_DURATION_MS}
        onLongPress={openMenu}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={openMenu}
        onAccessibilityTap={openMenu}
        style={({ pressed }) => [styles.holdTarget, pressed && styles.pressed]}
      >
        <View style={styles.lockCircle}>
          <Icon name="lock-closed" size={22} style={styles.lockIcon} />
        </View>
        <CallText size={13} color={NEUTRAL_SCREEN_COLORS.text} selectable={false}>
          Hold to unlock
        </CallText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: "center", gap: SPACING.md },
  menuButton: {
    width: 220,
    minHeight: 50,
    justifyContent: "center",
    borderRadius: RADII.round,
    backgroundColor: NEUTRAL_SCREEN_COLORS.control,
  },
  holdTarget: { alignItems: "center", gap: SPACING.sm, marginTop: SPACING.lg },
  pressed: { transform: [{ scale: 1.12 }] },
  lockCircle: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
    backgroundColor: NEUTRAL_SCREEN_COLORS.control,
  },
  lockIcon: { color: NEUTRAL_SCREEN_COLORS.text },
});
