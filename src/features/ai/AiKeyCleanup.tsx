import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { deleteOrphanedAiKey } from "@/db/ai-connection";
import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";

/** Runs at launch. A failure shows no error: the key stays unused, and the next launch repeats the deletion. */
export function AiKeyCleanup(): ReactNode {
  const database = useDatabase();
  const { secureStore } = useServices();
  const { mutate: deleteKey } = useMutation({ mutationFn: () => deleteOrphanedAiKey(database, secureStore) });
  useEffect(() => deleteKey(), [deleteKey]);
  return null;
}
