import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { type KeyboardAwareScrollViewRef, KeyboardStickyView } from "react-native-keyboard-controller";

import { MAX_COLUMN_WIDTH, SPACING } from "@/theme/layout";
import { useTheme } from "@/theme/theme-context";

import { FormScrollView } from "./FormScrollView";
import { ScreenBackground } from "./ScreenBackground";
import { useScreenPadding } from "./use-screen-padding";

interface ScreenContainerProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the children bring their own list, and pad it with `useScreenPadding`. */
  isScrollable?: boolean;
  /** True for two-pane layouts. Otherwise a tablet shows one centred column. */
  isFullWidth?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function ScreenContainer({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  scrollViewRef,
  children,
}: ScreenContainerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const isFocused = useIsFocused();
  const padding = useScreenPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  const columnStyle: ViewStyle = {
    width: "100%",
    maxWidth: isFullWidth ? undefined : MAX_COLUMN_WIDTH,
    alignSelf: "center",
  };
  const paddedColumnStyle = [columnStyle, { paddingHorizontal: padding.horizontal }];

  return (
    <View style={[styles.fill, { backgroundColor: colors.background[0] }]}>
      {isFocused && <StatusBar style={scheme === "dark" ? "light" : "dark"} />}
      <ScreenBackground />
      {header && (
        <View style={[paddedColumnStyle, styles.header, { paddingTop: padding.top }]}>{header}</View>
      )}
      {isScrollable ? (
        <FormScrollView
          ref={scrollViewRef}
          bottomOffset={(footer ? footerHeight : 0) + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            paddedColumnStyle,
            styles.content,
            {
              paddingTop: header ? SPACING.xs : padding.top,
              paddingBottom: footer ? SPACING.lg : padding.bottom,
            },
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[columnStyle, styles.fill]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: padding.bottomInset - SPACING.sm }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[paddedColumnStyle, styles.footer, { paddingBottom: padding.bottomInset }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: 10 },
  content: { flexGrow: 1, gap: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
