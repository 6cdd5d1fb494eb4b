import { type ReactNode, useEffect } from "react";

import { useKeyRing } from "@/crypto/use-key-ring";
import { reconcileVaultFiles } from "@/crypto/vault-moves";
import type { Database } from "@/db/database";
import { useDatabase } from "@/db/hooks/database-context";
import type { Services } from "@/services/services";
import { useServices } from "@/services/services-context";

import { DECRYPTED_DIRECTORY } from "./use-decrypted-file";

/** Reconciles now and after each change to `media`. Returns the stop function. */
function startReconciliation(database: Database, services: Services): () => void {
  // A sync commits often, so an item that failed is retried only when the app returns to the foreground.
  const failedIds = new Set<string>();
  let isRunning = false;
  let isRequested = false;

  async function requestRun(): Promise<void> {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      // Only the query for the items can reject, and the next request repeats it.
      const newFailedIds = await reconcileVaultFiles(database, services, failedIds).catch(() => []);
      for (const mediaId of newFailedIds) failedIds.add(mediaId);
    }
    isRunning = false;
  }

  const unsubscribeFromChanges = database.subscribeToChanges((tables) => {
    if (tables.has("media")) void requestRun();
  });
  const unsubscribeFromStatus = services.appStatus.subscribe((status) => {
    if (status !== "active") return;
    failedIds.clear();
    void requestRun();
  });
  void requestRun();

  return () => {
    unsubscribeFromChanges();
    unsubscribeFromStatus();
  };
}

/** Removes what a terminated app left behind, and keeps each item's files in the format that its row requires. */
export function VaultMaintenance(): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const keyRing = useKeyRing();

  useEffect(() => {
    const { fileStore } = services;
    // The user can do nothing about a failure, and the next launch repeats both steps.
    void Promise.allSettled([
      fileStore.deleteDirectory(fileStore.getCacheUri(DECRYPTED_DIRECTORY)),
      keyRing.deleteUnusedSecrets(),
    ]);
    return startReconciliation(database, services);
  }, [database, keyRing, services]);

  return null;
}
