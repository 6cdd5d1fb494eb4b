import { useState } from "react";

import { MissingSecretError } from "@/crypto/key-ring";
import type { RootSecret } from "@/crypto/root-secret";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { useOwnerCheck } from "@/features/vault/use-owner-check";
import { hasErrorCode } from "@/services/api-errors";
import { eraseJournal } from "@/sync/erase-journal";

import type { VerifiedSession } from "../flows/account-context";
import { isJournalFromOtherAccount, isVaultSharedByJoining, joinAccount } from "../flows/join-account";
import { registerPasskey } from "../flows/register-passkey";
import {
  authenticatePasskey,
  discardSession,
  type UnverifiedSession,
  verifyAvailableSecret,
  verifySecret,
} from "../flows/sign-in";
import { useAccountContext } from "../flows/use-account-context";
import { type AccountActionState, useAccountAction } from "../use-account-action";

/** A step's session is held only in memory, so a restart returns to "passkey" with the journal unchanged. */
type SignInStep =
  | { name: "passkey" | "lost-passkey" }
  | { name: "recovery-code"; session: UnverifiedSession }
  | { name: "other-account" | "vault" | "missing-secret"; session: VerifiedSession };

export interface SignInFlow extends AccountActionState {
  step: SignInStep;
  signInWithPasskey(): void;
  startRecovery(): void;
  /** Resolves to the message for the code field, or null. */
  submitCode(session: UnverifiedSession, secret: RootSecret): Promise<string | null>;
  /** Resolves to the message for the code field, or null. */
  replacePasskey(secret: RootSecret): Promise<string | null>;
  mergeJournal(session: VerifiedSession): void;
  replaceJournal(session: VerifiedSession): void;
  shareVault(session: VerifiedSession): void;
  retryJoin(session: VerifiedSession): void;
  restartFlow(): void;
}

export function useSignInFlow(): SignInFlow {
  const context = useAccountContext();
  const confirmOwner = useOwnerCheck();
  const { isPending, error, runAction, clearError } = useAccountAction();
  const [step, setStep] = useState<SignInStep>({ name: "passkey" });

  async function checkJournalOrigin(session: VerifiedSession): Promise<void> {
    if (await isJournalFromOtherAccount(context, session)) return setStep({ name: "other-account", session });
    await checkVault(session);
  }

  async function checkVault(session: VerifiedSession): Promise<void> {
    if (await isVaultSharedByJoining(context, session)) return setStep({ name: "vault", session });
    await completeSignIn(session);
  }

  async function completeSignIn(session: VerifiedSession): Promise<void> {
    await context.database.runTransaction((transaction) =>
      writeSetting(transaction, IS_ONBOARDED_SETTING, true),
    );
    try {
      await joinAccount(context, session);
    } catch (joinError) {
      if (!(joinError instanceof MissingSecretError)) throw joinError;
      setStep({ name: "missing-secret", session });
    }
  }

  return {
    step,
    isPending,
    error,

    signInWithPasskey: () =>
      runAction(async () => {
        const session = await authenticatePasskey(context);
        const verifiedSession = await verifyAvailableSecret(context, session);
        if (!verifiedSession) return setStep({ name: "recovery-code", session });
        await checkJournalOrigin(verifiedSession);
      }),

    submitCode: (session, secret) =>
      runAction(async () => {
        const verifiedSession = await verifySecret(context, session, secret);
        if (!verifiedSession)
          return "That code doesn't match this account. Look for the one you saved when you signed up.";
        await checkJournalOrigin(verifiedSession);
        return null;
      }),

    replacePasskey: (secret) =>
      runAction(async () => {
        try {
          await checkJournalOrigin(await registerPasskey(context, "recovery", secret));
          return null;
        } catch (recoveryError) {
          if (!hasErrorCode(recoveryError, "invalid_recovery_token")) throw recoveryError;
          return "No account has that code. Look for the one you saved when you signed up.";
        }
      }),

    mergeJournal: (session) => runAction(() => checkVault(session)),

    replaceJournal: (session) =>
      runAction(async () => {
        await eraseJournal(context.database, context.services);
        await completeSignIn(session);
      }),

    shareVault: (session) =>
      runAction(async () => {
        if (await confirmOwner("Add your Vault to this account")) await completeSignIn(session);
      }),

    retryJoin: (session) => runAction(() => completeSignIn(session)),

    startRecovery() {
      clearError();
      setStep({ name: "lost-passkey" });
    },

    restartFlow() {
      if (isPending) return;
      if ("session" in step) void discardSession(context, step.session.token);
      clearError();
      setStep({ name: "passkey" });
    },
  };
}
