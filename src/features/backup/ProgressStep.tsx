import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { ScreenContainer } from "@/components/ScreenContainer";
import { StepIntroduction } from "@/features/account/StepIntroduction";

interface ProgressStepProps {
  header: ReactNode;
  icon: IconName;
  title: string;
  fraction: number;
  onCancel(): void;
}

export function ProgressStep({ header, icon, title, fraction, onCancel }: ProgressStepProps): ReactNode {
  return (
    <ScreenContainer
      header={header}
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <StepIntroduction
        icon={icon}
        title={title}
        message="Stay on this screen. Lots of videos can take a few minutes."
      />
      <Card>
        <AppText variant="subheading">{Math.floor(fraction * 100)}% done</AppText>
        <ProgressBar label={title} fraction={fraction} />
      </Card>
    </ScreenContainer>
  );
}
