import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GlossyCircle } from "@/components/GlossyCircle";
import type { IconName } from "@/components/Icon";
import { SPACING } from "@/theme/layout";

interface StepIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

/** An illustration and its explanation, centred in the height that the screen's other content leaves free. */
export function StepIntroduction({ icon, title, message }: StepIntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
      <GlossyCircle size={84} icon={icon} />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.screenEdge,
    paddingVertical: SPACING.md,
  },
  texts: { maxWidth: 330, gap: SPACING.sm },
});
