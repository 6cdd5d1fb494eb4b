import { type ReactNode, useEffect } from "react";

import { useKeyRing } from "@/crypto/use-key-ring";
import { reconcileVaultFiles } from "@/crypto/vault-moves";
import type { Database } from "@/db/database";
import { useDatabase } from "@/db/hooks/database-context";
import type { Services } from "@/services/services";
import { useServices } from "@/services/services-context";

import { DECRYPTED_DIRECTORY } from "./use-decrypted-file";

/** Reconciles now, after each change to `media` and on each return to the app. Returns the stop function. */
function startReconciliation(database: Database, services: Services): () => void {
  let isRunning = false;
  let isRequested = false;

  // A sync commits often, so all requests made during one run share the next.
  async function requestRun(): Promise<void> {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await Promise.allSettled([reconcileVaultFiles(database, services)]);
    }
    isRunning = false;
  }

  const unsubscribeFromChanges = database.subscribeToChanges((tables) => {
    if (tables.has("media")) void requestRun();
  });
  const unsubscribeFromStatus = services.appStatus.subscribe((status) => {
    if (status === "active") void requestRun();
  });
  void requestRun();

  return () => {
    unsubscribeFromChanges();
    unsubscribeFromStatus();
  };
}

/**
 * Removes what a terminated app left behind, and keeps each item's files in the format that its row requires.
 * A failure shows no error: it loses nothing, and a later run repeats the step.
 */
export function VaultMaintenance(): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const keyRing = useKeyRing();

  useEffect(() => {
    const { fileStore } = services;
    void Promise.allSettled([
      fileStore.deleteDirectory(fileStore.getCacheUri(DECRYPTED_DIRECTORY)),
      keyRing.deleteUnusedSecrets(),
    ]);
    return startReconciliation(database, services);
  }, [database, keyRing, services]);

  return null;
}
