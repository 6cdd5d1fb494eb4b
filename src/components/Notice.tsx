import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** A short message among a screen's cards: offline, permission denied, a failed step. */
export function Notice({ message, title, icon, isError = false, action }: NoticeProps): ReactNode {
  return (
    <Card>
      <View accessible role={isError ? "alert" : undefined} aria-live="polite" style={styles.row}>
        <Icon
          name={icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
          color={isError ? "negative" : "textPrimary"}
        />
        <View style={styles.texts}>
          {title !== undefined && <AppText variant="subheading">{title}</AppText>}
          <AppText color={title === undefined ? "textPrimary" : "textSecondary"}>{message}</AppText>
        </View>
      </View>
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  texts: { flex: 1, gap: 2 },
});
