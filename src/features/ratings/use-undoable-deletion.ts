import { showToast } from "@/components/ToastHost";
import type { Transaction } from "@/db/database";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { deleteRecord, restoreRecord } from "@/db/records";
import type { SyncedTable } from "@/db/synced-tables";

/** Returns a function that deletes a row, then shows `message` with an Undo button and calls `onDeleted`. */
export function useUndoableDeletion(
  table: SyncedTable,
  message: string,
  onDeleted: () => void,
  restoreRow = (transaction: Transaction, id: string): Promise<void> => restoreRecord(transaction, table, id),
): (id: string) => void {
  const deletion = useDatabaseMutation((transaction, id: string) => deleteRecord(transaction, table, id));
  const restoration = useDatabaseMutation(restoreRow);

  return (id) =>
    deletion.mutate(id, {
      onSuccess() {
        showToast({ message, action: { label: "Undo", onPress: () => restoration.mutate(id) } });
        onDeleted();
      },
    });
}
