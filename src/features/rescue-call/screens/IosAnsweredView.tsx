import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { CALL_BUTTON_COLORS } from "@/theme/call-theme";

import type { AnsweredViewProps } from "./call-view-props";
import { CallButton, CallButtonRow } from "./CallButton";
import { CallText } from "./CallText";
import { IosCallLayout } from "./IosCallLayout";
import { Keypad } from "./Keypad";
import { useCallButtonSize } from "./use-call-button-size";

export function IosAnsweredView({
  caller,
  durationText,
  speaker,
  mute,
  keypad,
  onHangUp,
}: AnsweredViewProps): ReactNode {
  const size = useCallButtonSize();
  const endButton = <CallButton variant="end" icon="end" label="End" onPress={onHangUp} />;

  return (
    <IosCallLayout caller={caller} status={durationText} isCompact={keypad.isOn}>
      {keypad.isOn ? (
        <>
          <Keypad
            keyStyle={{ width: size, height: size, backgroundColor: CALL_BUTTON_COLORS.ios.off.background }}
          />
          <View style={styles.endRow}>
            {endButton}
            <Touchable onPress={keypad.onPress} style={[styles.hideButton, { height: size }]}>
              <CallText size={17}>Hide</CallText>
            </Touchable>
          </View>
        </>
      ) : (
        <>
          <CallButtonRow>
            <CallButton icon="speaker" label="Speaker" {...speaker} />
            <CallButton icon="video" label="FaceTime" />
            <CallButton icon="mute" label="Mute" {...mute} />
          </CallButtonRow>
          <CallButtonRow>
            <CallButton icon="add" label="Add" />
            {endButton}
            <CallButton icon="keypad" label="Keypad" {...keypad} />
          </CallButtonRow>
        </>
      )}
    </IosCallLayout>
  );
}

const styles = StyleSheet.create({
  endRow: { flexDirection: "row", justifyContent: "center" },
  hideButton: { position: "absolute", right: 0, width: "33.3%", justifyContent: "center" },
});
