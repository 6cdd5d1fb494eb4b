import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";

interface SuggestionNoteProps {
  message: string;
  /** Screen readers announce a note that has a role. */
  role?: "status" | "alert";
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
}

/** A line of small text among the suggestions, with an optional action at its end. */
export function SuggestionNote({ message, role, action }: SuggestionNoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <AppText
        role={role}
        aria-live={role && "polite"}
        variant="caption"
        color={role === "alert" ? "negative" : "textSecondary"}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="caption" color="textPrimary" weight="semibold" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingHorizontal: SPACING.xs },
  message: { flex: 1, paddingVertical: 6 },
  action: { minWidth: MIN_TOUCH_SIZE, maxWidth: "40%", minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
