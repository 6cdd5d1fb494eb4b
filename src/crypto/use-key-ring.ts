import { useMemo } from "react";

import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";

import { createKeyRing, type KeyRing } from "./key-ring";

export function useKeyRing(): KeyRing {
  const database = useDatabase();
  const services = useServices();
  return useMemo(() => createKeyRing(database, services), [database, services]);
}
