import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { AiFeature } from "@/domain/ai/settings";
import type { AiTask } from "@/domain/ai/tasks";
import { SPACING } from "@/theme/layout";

import { TaskPreview } from "./TaskPreview";

const EXPLANATIONS: Record<AiFeature, string> = {
  "astro-compatibility": "Just two signs, with no names or birthdays.",
  "date-ideas":
    "Profile names and contact details are taken out. Fondly can't spot every private detail, so read it over.",
  "photo-labels": "A smaller copy, without its date or location. Anyone in it can be seen.",
};

export function ConsentContent({ task, providerName }: { task: AiTask; providerName: string }): ReactNode {
  return (
    <>
      <View style={styles.texts}>
        <AppText variant="subheading" role="heading">
          This will be sent to {providerName}
        </AppText>
        <AppText color="textSecondary">{EXPLANATIONS[task.feature]} Fondly asks only the first time.</AppText>
      </View>
      <TaskPreview task={task} />
      <AppText variant="caption" style={styles.texts}>
        It goes straight from this device to {providerName}, which bills your key and may keep a copy under
        its own terms.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.xs, paddingHorizontal: SPACING.xs } });
