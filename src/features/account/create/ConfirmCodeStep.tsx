import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { RootSecret } from "@/crypto/root-secret";
import { RecoveryCodeForm } from "@/features/vault/RecoveryCodeForm";
import { hasErrorCode } from "@/services/api-errors";

import { AccountErrorNotice } from "../AccountErrorNotice";
import { describeAccountError } from "../error-descriptions";
import { createAccount } from "../flows/create-account";
import { useAccountContext } from "../flows/use-account-context";
import { RecoveryCodeSheet } from "../RecoveryCodeSheet";
import { useAccountAction } from "../use-account-action";
import { useScrollToError } from "../use-scroll-to-error";

export function ConfirmCodeStep({ secret }: { secret: RootSecret }): ReactNode {
  const context = useAccountContext();
  const { error, runAction } = useAccountAction();
  const [isCodeShown, setIsCodeShown] = useState(false);

  async function submitCode(enteredSecret: RootSecret): Promise<string | null> {
    if (enteredSecret.id !== secret.id)
      return "That's a different recovery code. Enter the one you just saved.";
    await runAction(() => createAccount(context, secret));
    return null;
  }
  const scrollViewRef = useScrollToError(error);

  return (
    <ScreenContainer
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader navigation="back" overline="Step 2 of 2" title="Check your code" />}
    >
      {hasErrorCode(error, "account_exists") ? (
        <EmptyState icon="key-outline" {...describeAccountError(error)}>
          <Button label="Sign in" onPress={() => router.replace("/account/sign-in")} />
        </EmptyState>
      ) : (
        <>
          <AccountErrorNotice error={error} />
          <AppText color="textSecondary">
            Enter the code from where you saved it. Your device will then offer to create a passkey.
          </AppText>
          <RecoveryCodeForm submitLabel="Create passkey" onSubmit={submitCode} />
          <Button variant="plain" label="Show my code again" onPress={() => setIsCodeShown(true)} />
        </>
      )}
      {isCodeShown && (
        <RecoveryCodeSheet recoveryCode={secret.recoveryCode} onClose={() => setIsCodeShown(false)} />
      )}
    </ScreenContainer>
  );
}
