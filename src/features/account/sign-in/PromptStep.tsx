import type { ComponentProps, ReactNode } from "react";

import { Button } from "@/components/Button";

import { AccountErrorNotice } from "../AccountErrorNotice";
import { StepIntroduction } from "../StepIntroduction";
import type { AccountActionState } from "../use-account-action";
import { SignInContainer } from "./SignInContainer";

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
    <SignInContainer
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
    </SignInContainer>
  );
}
