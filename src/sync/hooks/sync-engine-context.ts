import { createContext, use } from "react";

import type { SyncEngine } from "../sync-engine";

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineContext);
  if (!engine) throw new Error("useSyncEngine was called outside SyncEngineContext");
  return engine;
}
