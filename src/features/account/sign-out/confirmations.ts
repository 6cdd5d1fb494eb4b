// In this file, `isSynced` means that a sync completed immediately before the question.
import type { confirmAction } from "@/components/ConfirmationHost";
import type { UnsyncedCounts } from "@/db/unsynced-counts";

import { describeUnsyncedItems, formatMediaCount } from "../unsynced-text";

type Confirmation = Parameters<typeof confirmAction>[0];

function describeRemoval(unsyncedItems: string | null, isSynced: boolean): string {
  if (unsyncedItems)
    return `You'll lose ${unsyncedItems} that your account doesn't have. This can't be undone.`;
  return isSynced
    ? "It stays in your account. Make sure you have your recovery code, in case you need it to get back in."
    : "Your backup couldn't be checked just now. Anything your account doesn't have is gone for good.";
}

/** Returns null when signing out loses nothing and removes nothing. */
export function getSignOutConfirmation(
  keepsJournal: boolean,
  counts: UnsyncedCounts,
  isSynced: boolean,
): Confirmation | null {
  if (keepsJournal) {
    if (counts.missingOriginalCount === 0) return null;
    return {
      title: "Sign out without downloading?",
      message: `${formatMediaCount(counts.missingOriginalCount)} won't open on this device while you're signed out.`,
      confirmLabel: "Sign out anyway",
    };
  }

  const unsyncedItems = describeUnsyncedItems(counts);
  return {
    title: "Remove your journal from this device?",
    message: describeRemoval(unsyncedItems, isSynced),
    confirmLabel: unsyncedItems || !isSynced ? "Remove anyway" : "Remove journal",
    isDestructive: true,
  };
}

export function getDeletionConfirmation(
  keepsJournal: boolean,
  counts: UnsyncedCounts,
  isSynced: boolean,
): Confirmation {
  const sentences = keepsJournal
    ? [
        "Your backup is erased, and the journal stays on this device.",
        counts.missingOriginalCount > 0 &&
          `You'll lose ${formatMediaCount(counts.missingOriginalCount)} that this device hasn't downloaded.`,
        !isSynced && "Sync didn't finish, so recent changes from your other devices may be missing here.",
      ]
    : ["Your backup and the journal on this device are both erased."];
  return {
    title: "Delete your account?",
    message: [...sentences, "This can't be undone."].filter(Boolean).join(" "),
    confirmLabel: "Delete for good",
    isDestructive: true,
  };
}
