import { useMutation, useQuery } from "@tanstack/react-query";
import { type ComponentType, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { confirmAction } from "@/components/ConfirmationHost";
import { Notice } from "@/components/Notice";
import { QueryFallback } from "@/components/QueryContent";
import type { MissingSecret } from "@/crypto/key-ring";
import type { RootSecret } from "@/crypto/root-secret";
import { useKeyRing } from "@/crypto/use-key-ring";
import { useDatabase } from "@/db/hooks/database-context";
import { SAVE_ERROR_META } from "@/db/hooks/use-database-mutation";
import { deleteUnreferencedFiles } from "@/db/media-files";
import { formatCount } from "@/domain/text-format";
import { useServices } from "@/services/services-context";
import { useTheme } from "@/theme/theme-context";

import { RecoveryCodeForm } from "./RecoveryCodeForm";
import { useOwnerCheck } from "./use-owner-check";

interface MissingSecretGateProps {
  /** The screen around the gate's own cards. */
  Container: ComponentType<{ children: ReactNode }>;
  /** A button for another way to get the secret back. */
  alternativeAction?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the journal's secret is usable. On a restored phone it first asks for the recovery code. */
export function MissingSecretGate({
  Container,
  alternativeAction,
  children,
}: MissingSecretGateProps): ReactNode {
  const keyRing = useKeyRing();
  const query = useQuery({
    queryKey: ["missing-secret"],
    queryFn: () => keyRing.findMissingSecret(),
    gcTime: 0,
    staleTime: 0,
  });

  if (query.data === null) return children;
  return (
    <Container>
      {query.data ? (
        <MissingSecretForm
          missingSecret={query.data}
          alternativeAction={alternativeAction}
          onResolved={() => query.refetch()}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Container>
  );
}

interface MissingSecretFormProps {
  missingSecret: MissingSecret;
  alternativeAction: ReactNode;
  onResolved(): Promise<unknown>;
}

function MissingSecretForm({
  missingSecret,
  alternativeAction,
  onResolved,
}: MissingSecretFormProps): ReactNode {
  const database = useDatabase();
  const { fileStore } = useServices();
  const { scheme } = useTheme();
  const keyRing = useKeyRing();
  const confirmOwner = useOwnerCheck();
  const hasUnreadableItems = missingSecret.unreadableItemCount > 0;
  const unreadableItems = formatCount(missingSecret.unreadableItemCount, "encrypted item");

  const abandonMutation = useMutation({
    async mutationFn() {
      await keyRing.abandonMissingSecret();
      await deleteUnreferencedFiles(database, fileStore);
    },
    onSettled: onResolved,
    meta: SAVE_ERROR_META,
  });

  async function restoreSecret(secret: RootSecret): Promise<string | null> {
    if (secret.id !== missingSecret.secretId) return "That code belongs to a different journal or account.";
    await keyRing.replaceRootSecret(secret);
    await onResolved();
    return null;
  }

  async function confirmLostCode(): Promise<void> {
    if (hasUnreadableItems && !(await confirmOwner("Continue without your code"))) return;
    const isConfirmed = await confirmAction({
      title: "Continue without your code?",
      message: hasUnreadableItems
        ? `Nobody can open your ${unreadableItems} without it. Continuing empties the Vault on this device for good and gives you a new code. The rest of your journal stays.`
        : "You'll get a new code, and everything on this device stays. If you have an account, it still uses the old code.",
      confirmLabel: hasUnreadableItems ? `Delete ${unreadableItems}` : "Get a new code",
      cancelLabel: "Keep looking",
      isDestructive: hasUnreadableItems,
      colorScheme: scheme,
    });
    if (isConfirmed) abandonMutation.mutate();
  }

  return (
    <>
      <Notice
        icon="key-outline"
        title="Your recovery code is needed"
        message="Your journal is here, but the key to your Vault isn't. That can happen on a new or restored device. Enter the code you saved."
      />
      <RecoveryCodeForm submitLabel="Continue" onSubmit={restoreSecret} />
      {alternativeAction}
      <Button
        variant="plain"
        label="I lost my code"
        isLoading={abandonMutation.isPending}
        onPress={() => void confirmLostCode()}
      />
    </>
  );
}
