import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/Touchable";
import { ANDROID_CALL_COLORS, CALL_BUTTON_COLORS } from "@/theme/call-theme";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/layout";

import { AndroidCallLayout } from "./AndroidCallLayout";
import type { IncomingViewProps } from "./call-view-props";
import { CallButton, CallButtonRow } from "./CallButton";
import { CallIcon } from "./CallIcon";
import { CallText } from "./CallText";

export function AndroidIncomingView({ caller, onAnswer, onDecline }: IncomingViewProps): ReactNode {
  return (
    <AndroidCallLayout caller={caller} status="Call from">
      <Touchable aria-label="Message" onPress={onDecline} style={styles.messageChip}>
        <CallIcon name="message" size={18} color={CALL_BUTTON_COLORS.android.plain.icon} />
        <CallText size={14}>Message</CallText>
      </Touchable>
      <CallButtonRow>
        <CallButton variant="end" icon="end" label="Decline" onPress={onDecline} />
        <CallButton variant="accept" icon="accept" label="Answer" onPress={onAnswer} />
      </CallButtonRow>
    </AndroidCallLayout>
  );
}

const styles = StyleSheet.create({
  messageChip: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenEdge,
    borderRadius: RADII.round,
    backgroundColor: ANDROID_CALL_COLORS.panel,
  },
});
