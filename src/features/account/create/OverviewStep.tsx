import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/ConfirmationHost";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import type { RootSecret } from "@/crypto/root-secret";
import { readAccount } from "@/db/account";
import { readSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { useOwnerCheck } from "@/features/vault/use-owner-check";

import { AccountErrorNotice } from "../AccountErrorNotice";
import { prepareAccountSecret } from "../flows/create-account";
import { useAccountContext } from "../flows/use-account-context";
import { StepIntroduction } from "../StepIntroduction";
import { CreateAccountContainer } from "./CreateAccountContainer";

function confirmSecondAccount(): Promise<boolean> {
  return confirmAction({
    title: "Copy this journal to a new account?",
    message:
      "The journal on this device came from another account. The new one gets a copy of it and its own recovery code. Hold on to the old code too, because this device will forget it.",
    confirmLabel: "Copy to a new account",
  });
}

export function OverviewStep({ onContinue }: { onContinue(secret: RootSecret): void }): ReactNode {
  const context = useAccountContext();
  const confirmOwner = useOwnerCheck();

  const preparation = useMutation({
    async mutationFn() {
      const { accountId } = await readAccount(context.database);
      if (accountId !== null && !(await confirmSecondAccount())) return;
      // The code opens the existing journal and its Vault. During onboarding there is neither.
      const hasJournal = await readSetting(context.database, IS_ONBOARDED_SETTING);
      if (hasJournal && !(await confirmOwner("Show your recovery code"))) return;
      onContinue(await prepareAccountSecret(context));
    },
  });

  return (
    <CreateAccountContainer
      footer={
        <Button label="Get started" isLoading={preparation.isPending} onPress={() => preparation.mutate()} />
      }
    >
      <AccountErrorNotice error={preparation.error} />
      <StepIntroduction
        icon="key"
        title="No email, no password"
        message="A free account backs up your journal and syncs it to your other devices. Nobody can read it but you."
      />
      <ListCard>
        <ListRow
          icon="document-lock-outline"
          title="First, save a recovery code"
          subtitle="Your way back in if you lose this device"
        />
        <ListRow
          icon="finger-print-outline"
          title="Then, create a passkey"
          subtitle="Your face, fingerprint or passcode"
        />
      </ListCard>
      <AppText variant="caption" align="center">
        Photos back up on any connection, and videos wait for Wi-Fi. You can turn both off in Settings.
      </AppText>
    </CreateAccountContainer>
  );
}
