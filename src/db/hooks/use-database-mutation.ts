import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Transaction } from "../database";
import { useDatabase } from "./database-context";

export const SAVE_ERROR_META = { errorMessage: "That didn't save. Check your free storage and try again." };

/** Runs one user action as one transaction. The query client reports a failure in a toast. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (input: Input) => database.runTransaction((transaction) => write(transaction, input)),
    meta: SAVE_ERROR_META,
  });
}
