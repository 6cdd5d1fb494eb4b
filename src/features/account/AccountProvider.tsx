import { type ReactNode, useLayoutEffect, useState } from "react";

import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";
import { SyncEngineContext } from "@/sync/hooks/sync-engine-context";
import { createSyncEngine } from "@/sync/sync-engine";

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const [engine] = useState(() => createSyncEngine(services, database));

  // A layout effect starts the engine before any effect of `children` can ask for a sync.
  useLayoutEffect(() => engine.startEngine(), [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
