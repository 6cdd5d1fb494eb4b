import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { GlossyCircle } from "@/components/GlossyCircle";
import type { IconName } from "@/components/Icon";
import type { UnlockMethod } from "@/services/authenticator";
import type { Gradient } from "@/theme/colors";
import { SPACING } from "@/theme/layout";

import type { LockedStatus } from "./lock-controller";
import { UNLOCK_METHOD_TEXT } from "./unlock-text";

interface LockPanelProps {
  icon: IconName;
  colors?: Gradient;
  title: string;
  message: string;
  /** The buttons at the bottom. */
  children: ReactNode;
}

/** The body of a lock screen. It fills a scroll view's content. */
export function LockPanel({ icon, colors, title, message, children }: LockPanelProps): ReactNode {
  return (
    <View style={styles.panel}>
      <View style={styles.explanation}>
        <GlossyCircle size={112} icon={icon} colors={colors} />
        <AppText variant="heading" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText aria-live="polite" color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

interface UnlockButtonProps {
  method: UnlockMethod;
  status: LockedStatus;
  onPress(): void;
}

/** Neither platform has a passcode-only prompt: the one prompt offers the passcode when biometrics fail. */
export function UnlockButton({ method, status, onPress }: UnlockButtonProps): ReactNode {
  const usesPasscode = method === "passcode" || method === "none" || status === "locked-out";
  const { name, icon } = UNLOCK_METHOD_TEXT[usesPasscode ? "passcode" : method];
  return (
    <>
      <Button
        icon={icon}
        label={usesPasscode ? "Use passcode" : `Unlock with ${name}`}
        isLoading={status === "prompting"}
        onPress={onPress}
      />
      <AppText variant="caption" align="center">
        {usesPasscode
          ? "The one that unlocks this device."
          : "If that fails, your device passcode works too."}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, width: "100%", maxWidth: 420, alignSelf: "center", gap: SPACING.md },
  explanation: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: SPACING.lg },
  title: { marginTop: SPACING.xl },
  message: { maxWidth: 310, marginTop: SPACING.sm },
});
