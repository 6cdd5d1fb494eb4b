import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/Touchable";
import { CALL_BUTTON_COLORS } from "@/theme/call-theme";
import { RADII } from "@/theme/layout";

import { AndroidCallLayout } from "./AndroidCallLayout";
import type { AnsweredViewProps } from "./call-view-props";
import { CallButton, CallButtonRow } from "./CallButton";
import { CallIcon } from "./CallIcon";
import { Keypad } from "./Keypad";
import { useCallButtonSize } from "./use-call-button-size";

const COLORS = CALL_BUTTON_COLORS.android;

export function AndroidAnsweredView({
  caller,
  durationText,
  speaker,
  mute,
  keypad,
  onHangUp,
}: AnsweredViewProps): ReactNode {
  const pillHeight = useCallButtonSize() * 0.84;
  return (
    <AndroidCallLayout hasPanel caller={caller} status={durationText} isCompact={keypad.isOn}>
      {keypad.isOn && (
        <Keypad keyStyle={{ width: "92%", height: pillHeight, backgroundColor: COLORS.off.background }} />
      )}
      <CallButtonRow>
        <CallButton icon="keypad" label="Keypad" {...keypad} />
        <CallButton icon="mute" label="Mute" {...mute} />
        <CallButton icon="speaker" label="Speaker" {...speaker} />
        <CallButton icon="add" label="Add call" />
      </CallButtonRow>
      <Touchable aria-label="End" onPress={onHangUp} style={[styles.endButton, { height: pillHeight }]}>
        <CallIcon name="end" size={32} color={COLORS.end.icon} />
      </Touchable>
    </AndroidCallLayout>
  );
}

const styles = StyleSheet.create({
  endButton: {
    width: "56%",
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
    backgroundColor: COLORS.end.background,
  },
});
