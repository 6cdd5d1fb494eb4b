import type { ReactNode } from "react";

import { confirmAction } from "@/components/ConfirmationHost";
import { Notice } from "@/components/Notice";
import { useUnsyncedCountsQuery } from "@/sync/hooks/use-unsynced-counts-query";

import { describeUnsyncedItems, formatMediaCount } from "../unsynced-text";
import type { AccountActionState } from "../use-account-action";
import { PromptStep } from "./PromptStep";

interface OtherAccountStepProps {
  state: AccountActionState;
  onMerge(): void;
  onReplace(): void;
  onCancel(): void;
}

export function OtherAccountStep({ state, onMerge, onReplace, onCancel }: OtherAccountStepProps): ReactNode {
  const counts = useUnsyncedCountsQuery().data;

  async function confirmReplacement(): Promise<void> {
    const unsyncedItems = counts && describeUnsyncedItems(counts);
    const isConfirmed = await confirmAction({
      title: "Remove this journal?",
      message: `Anything not backed up to the other account will be lost for good${unsyncedItems ? `, including ${unsyncedItems}` : ""}. If that account was deleted, this is the only copy.`,
      confirmLabel: "Remove and sign in",
      isDestructive: true,
    });
    if (isConfirmed) onReplace();
  }

  return (
    <PromptStep
      icon="swap-horizontal"
      title="This is a different account"
      message="The journal on this device came from another account. Nothing has been uploaded yet."
      state={state}
      primaryAction={{ label: "Add it to this account", onPress: onMerge }}
      destructiveAction={{ label: "Remove it from this device", onPress: confirmReplacement }}
      secondaryAction={{ label: "Cancel", onPress: onCancel }}
    >
      {counts && counts.missingOriginalCount > 0 && (
        <Notice
          icon="images-outline"
          message={`This device never downloaded ${formatMediaCount(counts.missingOriginalCount)} in full, which can't come along.`}
        />
      )}
    </PromptStep>
  );
}
