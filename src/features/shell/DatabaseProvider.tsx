import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";

import type { Database } from "@/db/database";
import { DatabaseContext } from "@/db/hooks/database-context";
import { invalidateTables } from "@/db/hooks/query-invalidation";
import { UnsupportedSchemaVersionError } from "@/db/migrations/apply-migrations";
import { openDatabase } from "@/db/open-database";
import { useServices } from "@/services/services-context";

import { FailureScreen } from "./FailureScreen";
import { createQueryClient } from "./query-client";

type OpenState =
  { status: "opening" } | { status: "open"; database: Database } | { status: "failed"; error: unknown };

/** Opens the journal, and renders `children` once it is open. A failure never resets it. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [state, setState] = useState<OpenState>({ status: "opening" });

  useEffect(() => {
    if (state.status !== "opening") return;
    openDatabase(services).then(
      (database) => setState({ status: "open", database }),
      (error: unknown) => setState({ status: "failed", error }),
    );
  }, [services, state.status]);

  // A layout effect subscribes before any effect of `children` can write.
  useLayoutEffect(() => {
    if (state.status !== "open") return;
    return state.database.subscribeToChanges((tables) => void invalidateTables(queryClient, tables));
  }, [queryClient, state]);

  if (state.status === "opening") return null;
  if (state.status === "failed") {
    return (
      <FailureScreen
        title="Your journal didn't open"
        message={
          state.error instanceof UnsupportedSchemaVersionError
            ? "It was saved by a newer version of Fondly. Update the app to open it. Nothing has been changed."
            : "Nothing has been changed or removed. Check that you have free storage, then try again. Don't delete the app: your journal would go with it."
        }
        onRetry={() => setState({ status: "opening" })}
      />
    );
  }
  return (
    <DatabaseContext value={state.database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
