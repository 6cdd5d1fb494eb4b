import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { RecoveryCodeCard } from "@/features/vault/RecoveryCodeCard";

export function SaveCodeStep({
  recoveryCode,
  onContinue,
}: {
  recoveryCode: string;
  onContinue(): void;
}): ReactNode {
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Step 1 of 2" title="Save your code" />}
      footer={<Button label="I've saved it" onPress={onContinue} />}
    >
      <AppText color="textSecondary">
        Keep this recovery code in a password manager, or write it down somewhere private.
      </AppText>
      <RecoveryCodeCard recoveryCode={recoveryCode} />
      <Notice
        icon="lock-closed-outline"
        title="We can't reset it"
        message="Only you have this code. A new device may ask for it, and it's the one way back in if you lose your passkey."
      />
    </ScreenContainer>
  );
}
