import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Notice } from "@/components/Notice";
import { MissingSecretError } from "@/crypto/key-ring";

import { describeFailure } from "./failure-descriptions";

const OPEN_VAULT_ACTION = { label: "Open the Vault", onPress: () => router.push("/vault") };

export function FailureNotice({ error }: { error: Error }): ReactNode {
  const { title, message } = describeFailure(error);
  // VoiceOver does not read live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Notice
      isError
      title={title}
      message={`${message} Your journal hasn't changed.`}
      action={error instanceof MissingSecretError ? OPEN_VAULT_ACTION : undefined}
    />
  );
}
