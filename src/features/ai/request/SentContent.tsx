import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { AiTask } from "@/domain/ai/tasks";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";

import { TaskPreview } from "./TaskPreview";

export function SentContent({ task, providerName }: { task: AiTask; providerName: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const label = `What was sent to ${providerName}`;
  return (
    <>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="caption" weight="medium" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} color="textSecondary" />
      </Touchable>
      {isExpanded && <TaskPreview task={task} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
