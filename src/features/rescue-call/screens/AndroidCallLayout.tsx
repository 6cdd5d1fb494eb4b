import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getInitial } from "@/domain/text-format";
import { useServices } from "@/services/services-context";
import { ANDROID_CALL_COLORS, CALL_TEXT_COLORS } from "@/theme/call-theme";
import { RADII, SPACING } from "@/theme/layout";

import { type CallLayoutProps, MAX_LARGE_NAME_LENGTH } from "./call-view-props";
import { CallText } from "./CallText";

export function AndroidCallLayout({
  caller: { callerName, callerPhotoPath },
  status,
  isCompact = false,
  hasPanel = false,
  children,
}: CallLayoutProps & { hasPanel?: boolean }): ReactNode {
  const { fileStore } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const avatarSize = height * 0.19;
  const spacing = height * (isCompact ? 0.02 : 0.036);

  return (
    <View style={[styles.screen, { paddingTop: insets.top + (isCompact ? 0 : 2 * spacing) }]}>
      <View style={[styles.caller, isCompact && styles.compactCaller]}>
        <CallText size={16} color={CALL_TEXT_COLORS.secondary}>
          {status}
        </CallText>
        <CallText
          role="heading"
          size={isCompact || callerName.length > MAX_LARGE_NAME_LENGTH ? 24 : 38}
          numberOfLines={isCompact ? 1 : 2}
        >
          {callerName}
        </CallText>
        {!isCompact && (
          <>
            <CallText size={16} color={CALL_TEXT_COLORS.secondary}>
              Mobile
            </CallText>
            <View
              aria-hidden
              style={[styles.avatar, { width: avatarSize, height: avatarSize, marginTop: spacing }]}
            >
              <CallText size={avatarSize * 0.48} allowFontScaling={false}>
                {getInitial(callerName)}
              </CallText>
              {callerPhotoPath !== null && (
                <Image
                  source={{ uri: fileStore.getDocumentUri(callerPhotoPath) }}
                  cachePolicy="memory"
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          </>
        )}
      </View>
      <View
        style={[
          styles.controls,
          hasPanel && styles.panel,
          { gap: spacing, paddingTop: spacing, paddingBottom: insets.bottom + spacing },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: ANDROID_CALL_COLORS.background },
  caller: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.screenEdge },
  compactCaller: { gap: 0, justifyContent: "center" },
  avatar: {
    alignSelf: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.round,
    backgroundColor: ANDROID_CALL_COLORS.avatar,
  },
  controls: { width: "100%", maxWidth: 480, alignSelf: "center", paddingHorizontal: 44 },
  panel: {
    paddingHorizontal: 24,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: ANDROID_CALL_COLORS.panel,
  },
});
