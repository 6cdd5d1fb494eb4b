import { openSqlConnection } from "@/platform/sql-connection";
import type { SqlConnection } from "@/services/sql-connection";

import { addPreviewOption } from "../controls/control-panel";

const SLOW_READ_DELAY_MS = 20_000;

/** The real expo-sqlite adapter, with a control that makes it slow or failing to show loading and error states. */
export function createConnectionOpener(): () => Promise<SqlConnection> {
  const behavior = addPreviewOption("Database", [
    "works",
    "reads slowly",
    "fails to read",
    "fails to write",
    "fails to open",
  ]);

  function throwIfSelected(failure: ReturnType<typeof behavior.getValue>): void {
    if (behavior.getValue() === failure) throw new Error(`The Database control is set to "${failure}"`);
  }

  return async () => {
    throwIfSelected("fails to open");
    const connection = await openSqlConnection();
    return {
      ...connection,
      async runStatement(sql, ...parameterLists) {
        throwIfSelected("fails to write");
        return connection.runStatement(sql, ...parameterLists);
      },
      async selectRows(sql, parameters) {
        throwIfSelected("fails to read");
        if (behavior.getValue() === "reads slowly")
          await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
        return connection.selectRows(sql, parameters);
      },
    };
  };
}
