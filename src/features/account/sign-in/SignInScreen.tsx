import type { ReactNode } from "react";

import { MissingSecretGate } from "@/features/vault/MissingSecretGate";

import { SignedOutGate } from "../SignedOutGate";
import { useBackToPreviousStep } from "../use-back-to-previous-step";
import { CodeEntryStep } from "./CodeEntryStep";
import { OtherAccountStep } from "./OtherAccountStep";
import { PromptStep } from "./PromptStep";
import { SignInContainer } from "./SignInContainer";
import { useSignInFlow } from "./use-sign-in-flow";

export function SignInScreen(): ReactNode {
  return (
    <SignedOutGate Container={SignInContainer}>
      <SignInSteps />
    </SignedOutGate>
  );
}

function SignInSteps(): ReactNode {
  const flow = useSignInFlow();
  const { step } = flow;
  const cancelAction = { label: "Cancel", onPress: flow.restartFlow };

  useBackToPreviousStep(step.name !== "passkey", flow.restartFlow);

  switch (step.name) {
    case "passkey":
      return (
        <PromptStep
          icon="key"
          title="Welcome back"
          message="Your passkey brings your journal here. Anything already on this device is added to it."
          state={flow}
          primaryAction={{ label: "Sign in with a passkey", onPress: flow.signInWithPasskey }}
          secondaryAction={{ label: "Lost it? Use your recovery code", onPress: flow.startRecovery }}
        />
      );
    case "recovery-code":
      return (
        <CodeEntryStep
          title="One more step"
          message="Your passkey worked, but it can't unlock your journal on this device by itself. Enter the recovery code you saved when you signed up."
          hint="Can't find it? On a device that's already signed in, open Settings, then Account, then Recovery code."
          submitLabel="Unlock my journal"
          error={flow.error}
          onSubmit={(secret) => flow.submitCode(step.session, secret)}
        />
      );
    case "lost-passkey":
      return (
        <CodeEntryStep
          title="Lost passkey"
          message="Enter the recovery code you saved when you signed up, and create a new passkey."
          hint="Your old passkey stops working, and your other devices will ask you to sign in again. Nothing in your journal is lost."
          submitLabel="Create a new passkey"
          error={flow.error}
          onSubmit={flow.replacePasskey}
        />
      );
    case "other-account":
      return (
        <OtherAccountStep
          state={flow}
          onMerge={() => flow.mergeJournal(step.session)}
          onReplace={() => flow.replaceJournal(step.session)}
          onCancel={flow.restartFlow}
        />
      );
    case "vault":
      return (
        <PromptStep
          icon="shield-checkmark"
          title="Your Vault comes too"
          message="Everything in it joins this account. From now on, it opens with the account's recovery code instead of the old one."
          state={flow}
          primaryAction={{ label: "Unlock and continue", onPress: () => flow.shareVault(step.session) }}
          secondaryAction={cancelAction}
        />
      );
    case "missing-secret":
      return (
        <MissingSecretGate Container={SignInContainer}>
          <PromptStep
            icon="checkmark"
            title="Ready to sign in"
            message="The journal on this device can now join your account."
            state={flow}
            primaryAction={{ label: "Finish signing in", onPress: () => flow.retryJoin(step.session) }}
            secondaryAction={cancelAction}
          />
        </MissingSecretGate>
      );
  }
}
