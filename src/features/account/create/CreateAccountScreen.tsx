import { type ReactNode, useState } from "react";

import type { RootSecret } from "@/crypto/root-secret";
import { MissingSecretGate } from "@/features/vault/MissingSecretGate";

import { SignedOutGate } from "../SignedOutGate";
import { useBackToPreviousStep } from "../use-back-to-previous-step";
import { ConfirmCodeStep } from "./ConfirmCodeStep";
import { CreateAccountContainer } from "./CreateAccountContainer";
import { OverviewStep } from "./OverviewStep";
import { SaveCodeStep } from "./SaveCodeStep";

export function CreateAccountScreen(): ReactNode {
  return (
    <SignedOutGate Container={CreateAccountContainer}>
      <MissingSecretGate Container={CreateAccountContainer}>
        <CreateAccountSteps />
      </MissingSecretGate>
    </SignedOutGate>
  );
}

function CreateAccountSteps(): ReactNode {
  const [secret, setSecret] = useState<RootSecret | null>(null);
  const [isCodeSaved, setIsCodeSaved] = useState(false);

  useBackToPreviousStep(isCodeSaved, () => setIsCodeSaved(false));

  if (!secret) return <OverviewStep onContinue={setSecret} />;
  if (!isCodeSaved) {
    return <SaveCodeStep recoveryCode={secret.recoveryCode} onContinue={() => setIsCodeSaved(true)} />;
  }
  return <ConfirmCodeStep secret={secret} />;
}
