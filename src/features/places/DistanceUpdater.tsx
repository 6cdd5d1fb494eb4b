import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";

import { startDistanceUpdates } from "./distance/distance-scheduler";
import { listVisibleProfileIds } from "./distance/use-distance-query";

/** Computes distances in the background, so that saving an address never waits for one. */
export function DistanceUpdater(): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => startDistanceUpdates(database, services, () => listVisibleProfileIds(queryClient)),
    [database, queryClient, services],
  );
  return null;
}
