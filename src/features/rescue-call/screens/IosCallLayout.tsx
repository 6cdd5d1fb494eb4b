import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "@/services/services-context";
import { CALL_TEXT_COLORS, IOS_CALL_COLORS } from "@/theme/call-theme";

import { type CallLayoutProps, MAX_LARGE_NAME_LENGTH } from "./call-view-props";
import { CallText } from "./CallText";

export function IosCallLayout({ caller, status, isCompact = false, children }: CallLayoutProps): ReactNode {
  const { fileStore } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { callerName, callerPhotoPath } = caller;
  const isNameLarge = !isCompact && callerName.length <= MAX_LARGE_NAME_LENGTH;

  return (
    <>
      <LinearGradient colors={IOS_CALL_COLORS.background} style={StyleSheet.absoluteFill} />
      {callerPhotoPath !== null && (
        <>
          <Image
            aria-hidden
            source={{ uri: fileStore.getDocumentUri(callerPhotoPath) }}
            cachePolicy="memory"
            blurRadius={isCompact ? 40 : 0}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient colors={IOS_CALL_COLORS.photoScrim} style={StyleSheet.absoluteFill} />
        </>
      )}
      <View
        style={[
          styles.content,
          {
            paddingTop: insets.top + height * (isCompact ? 0.02 : 0.08),
            paddingBottom: insets.bottom + height * 0.05,
          },
        ]}
      >
        <View style={styles.caller}>
          <CallText size={20} color={CALL_TEXT_COLORS.secondary} style={styles.status}>
            {status}
          </CallText>
          <CallText role="heading" size={isNameLarge ? 46 : 30} numberOfLines={isCompact ? 1 : 3}>
            {callerName}
          </CallText>
        </View>
        <View style={{ gap: height * 0.03 }}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, width: "80%", maxWidth: 340, alignSelf: "center" },
  caller: { flex: 1, gap: 2 },
  status: { fontVariant: ["tabular-nums"] },
});
