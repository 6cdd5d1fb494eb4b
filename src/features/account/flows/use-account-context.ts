import { useKeyRing } from "@/crypto/use-key-ring";
import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";
import { useSyncEngine } from "@/sync/hooks/sync-engine-context";

import type { AccountContext } from "./account-context";

export function useAccountContext(): AccountContext {
  return { services: useServices(), database: useDatabase(), keyRing: useKeyRing(), engine: useSyncEngine() };
}
