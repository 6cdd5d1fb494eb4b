import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { useServices } from "@/services/services-context";

const GLYPHS = {
  accept: { ios: "call", android: "phone" },
  end: { ios: "call", android: "phone-hangup" },
  message: { ios: "chatbubble", android: "message-text-outline" },
  remind: { ios: "alarm", android: "alarm" },
  speaker: { ios: "volume-high", android: "volume-high" },
  mute: { ios: "mic-off", android: "microphone-off" },
  keypad: { ios: "keypad", android: "dialpad" },
  video: { ios: "videocam", android: "video-outline" },
  add: { ios: "person-add", android: "phone-plus" },
} as const;

export type CallIconName = keyof typeof GLYPHS;

export function CallIcon({
  name,
  size,
  color,
}: {
  name: CallIconName;
  size: number;
  color: string;
}): ReactNode {
  return useServices().handset.callScreenStyle === "android" ? (
    <MaterialCommunityIcons aria-hidden name={GLYPHS[name].android} size={size} color={color} />
  ) : (
    <Icon name={GLYPHS[name].ios} size={size} style={[{ color }, name === "end" && styles.rotated]} />
  );
}

const styles = StyleSheet.create({ rotated: { transform: [{ translateY: 2 }, { rotate: "135deg" }] } });
