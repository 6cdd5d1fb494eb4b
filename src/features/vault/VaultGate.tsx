import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { useAccountQuery } from "@/sync/hooks/use-account-query";
import { ColorSchemeContext } from "@/theme/theme-context";

import { MissingSecretGate } from "./MissingSecretGate";
import { VaultContainer } from "./VaultContainer";
import { VaultIntroductionGate } from "./VaultIntroductionGate";
import { VaultLockGate } from "./VaultLockGate";

/**
 * Every step that precedes the use of the Vault, in order. The recovery code is asked for outside the lock, so that
 * looking it up in another app does not discard what has been typed.
 */
export function VaultGate({ children }: { children(recoveryCode: string): ReactNode }): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <MissingSecretGate Container={VaultContainer} alternativeAction={<SignInButton />}>
        <VaultLockGate>
          <VaultIntroductionGate>{children}</VaultIntroductionGate>
        </VaultLockGate>
      </MissingSecretGate>
    </ColorSchemeContext>
  );
}

/** An account's passkey can return the secret without the code. */
function SignInButton(): ReactNode {
  const { data: account } = useAccountQuery();
  if (!account?.accountId || account.isSignedIn) return null;
  return (
    <Button variant="secondary" label="Sign in instead" onPress={() => router.replace("/account/sign-in")} />
  );
}
