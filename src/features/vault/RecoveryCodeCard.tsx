import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { useServices } from "@/services/services-context";
import { SPACING } from "@/theme/layout";

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactNode {
  const { sharing } = useServices();
  const groups = recoveryCode.split("-");
  const copyMutation = useMutation({
    mutationFn: () => sharing.copyText(recoveryCode),
    meta: { errorMessage: "That didn't copy. Write the code down instead." },
  });
  const shareMutation = useMutation({
    mutationFn: () => sharing.shareText(recoveryCode),
    meta: { errorMessage: "That didn't work. Write the code down instead." },
  });

  return (
    <Card title="Your recovery code">
      {/* A screen reader would pronounce a group as a word, so the label spells it. */}
      <View
        accessible
        role="group"
        aria-label={groups.map((group) => [...group].join(" ")).join(", ")}
        testID="recovery-code"
        style={styles.groups}
      >
        {groups.map((group, index) => (
          <AppText key={index} variant="heading" align="center" style={styles.group}>
            {group}
          </AppText>
        ))}
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={copyMutation.isSuccess ? "checkmark" : "copy-outline"}
          label={copyMutation.isSuccess ? "Copied" : "Copy"}
          onPress={copyMutation.mutate}
        />
        <Button variant="secondary" icon="share-outline" label="Save to…" onPress={shareMutation.mutate} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm, paddingVertical: SPACING.xs },
  group: { flexGrow: 1, minWidth: "33%", letterSpacing: 2, fontVariant: ["tabular-nums"] },
});
