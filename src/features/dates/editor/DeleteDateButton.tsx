import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { showToast } from "@/components/ToastHost";
import { useSingleSubmit } from "@/components/use-single-submit";
import { deleteDateEntry, restoreDateEntry } from "@/db/date-entries";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";

export function DeleteDateButton({ dateId, onDeleted }: { dateId: string; onDeleted(): void }): ReactNode {
  const restoration = useDatabaseMutation(restoreDateEntry);
  const deleteDate = useSingleSubmit(useDatabaseMutation(deleteDateEntry), () => {
    showToast({
      message: "Date deleted",
      action: { label: "Undo", onPress: () => restoration.mutate(dateId) },
    });
    onDeleted();
  });

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label="Delete date"
      onPress={() => deleteDate(dateId)}
    />
  );
}
