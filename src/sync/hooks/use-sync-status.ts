import { useObservable } from "@/services/use-observable";

import type { SyncStatus } from "../sync-status";
import { useSyncEngine } from "./sync-engine-context";

export function useSyncStatus(): SyncStatus {
  return useObservable(useSyncEngine().status);
}
