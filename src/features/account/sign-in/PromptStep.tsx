import type { ComponentProps, ReactNode } from "react";

import { Button } from "@/components/Button";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";

import { AccountErrorNotice } from "../AccountErrorNotice";
import { StepIntroduction } from "../StepIntroduction";
import type { AccountActionState } from "../use-account-action";

interface PromptAction {
  label: string;
  onPress(): void;
}

interface PromptStepProps extends ComponentProps<typeof StepIntroduction> {
  state: AccountActionState;
  primaryAction: PromptAction;
  destructiveAction?: PromptAction;
  secondaryAction: PromptAction;
  children?: ReactNode;
}

export function PromptStep({
  state: { isPending, error },
  primaryAction,
  destructiveAction,
  secondaryAction,
  children,
  ...introductionProps
}: PromptStepProps): ReactNode {
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Fondly" title="Sign in" />}
      footer={
        <>
          <Button {...primaryAction} isLoading={isPending} />
          {destructiveAction && <Button {...destructiveAction} variant="destructive" disabled={isPending} />}
          <Button {...secondaryAction} variant="plain" disabled={isPending} />
        </>
      }
    >
      <AccountErrorNotice error={error} />
      <StepIntroduction {...introductionProps} />
      {children}
    </ScreenContainer>
  );
}
