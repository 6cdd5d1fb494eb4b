import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { RootSecret } from "@/crypto/root-secret";
import { RecoveryCodeForm } from "@/features/vault/RecoveryCodeForm";

import { AccountErrorNotice } from "../AccountErrorNotice";
import { useScrollToError } from "../use-scroll-to-error";

interface CodeEntryStepProps {
  title: string;
  message: string;
  hint: string;
  submitLabel: string;
  error: Error | null;
  onSubmit(secret: RootSecret): Promise<string | null>;
}

export function CodeEntryStep({
  title,
  message,
  hint,
  submitLabel,
  error,
  onSubmit,
}: CodeEntryStepProps): ReactNode {
  const scrollViewRef = useScrollToError(error);

  return (
    <ScreenContainer
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader navigation="back" overline="Sign in" title={title} />}
    >
      <AccountErrorNotice error={error} />
      <AppText color="textSecondary">{message}</AppText>
      <RecoveryCodeForm submitLabel={submitLabel} onSubmit={onSubmit} />
      <Notice message={hint} />
    </ScreenContainer>
  );
}
