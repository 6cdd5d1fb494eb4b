import type { ReactNode } from "react";

import { Button } from "./Button";
import { SheetPanel } from "./Sheet";
import { confirmDiscard } from "./use-discard-guard";

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  saveLabel: string;
  onSave(): void;
  /** Shown only for a stored record. */
  deletion?: { label: string; onPress(): void };
  onClose(): void;
  children: ReactNode;
}

/** A small editor in a sheet, which asks before discarding changes. Render its owner inside a `Portal`. */
export function FormSheet({
  title,
  hasChanges,
  saveLabel,
  onSave,
  deletion,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  return (
    <SheetPanel title={title} onClose={requestClose} footer={<Button label={saveLabel} onPress={onSave} />}>
      {children}
      {deletion && <Button variant="destructive" icon="trash-outline" {...deletion} />}
    </SheetPanel>
  );
}
