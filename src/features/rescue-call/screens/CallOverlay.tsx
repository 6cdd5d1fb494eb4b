import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useBackButton } from "@/components/use-back-button";
import type { RescueCall } from "@/domain/rescue-call";
import { useServices } from "@/services/services-context";
import { NEUTRAL_SCREEN_COLORS } from "@/theme/call-theme";

import { AnsweredCall } from "./AnsweredCall";
import { IncomingCall } from "./IncomingCall";
import { NeutralScreen } from "./NeutralScreen";

export function CallOverlay({ call }: { call: RescueCall }): ReactNode {
  const { handset } = useServices();
  const isOver = call.state === "ended" || call.state === "cancelled";

  useBackButton(Keyboard.dismiss);
  useEffect(() => {
    Keyboard.dismiss();
    hideSplashScreen();
  }, []);
  useEffect(() => (isOver ? undefined : handset.keepScreenAwake()), [handset, isOver]);

  function renderScreen(): ReactNode {
    if (call.state === "ringing") return <IncomingCall choices={call.choices} />;
    if (call.state === "answered")
      return <AnsweredCall choices={call.choices} answeredAt={call.stateChangedAt} />;
    return <NeutralScreen call={call} />;
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <StatusBar style="light" />
      {renderScreen()}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { backgroundColor: NEUTRAL_SCREEN_COLORS.background } });
