import { type ReactNode, useEffect } from "react";
import { create } from "zustand";

import { SPACING } from "@/theme/layout";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const useConfirmationStore = create<{
  request: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}>(() => ({ request: null }));

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Asks the user in a sheet. Resolves to false when they cancel or dismiss it. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...confirmation, resolve } }));
}

export function ConfirmationHost(): ReactNode {
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => () => settleRequest(false), []);
  if (!request) return null;

  return (
    <Sheet
      title={request.title}
      onClose={() => settleRequest(false)}
      footer={
        <>
          <Button
            variant={request.isDestructive ? "destructive" : "primary"}
            label={request.confirmLabel}
            onPress={() => settleRequest(true)}
          />
          <Button
            variant="secondary"
            label={request.cancelLabel ?? "Cancel"}
            onPress={() => settleRequest(false)}
          />
        </>
      }
    >
      <AppText color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
        {request.message}
      </AppText>
    </Sheet>
  );
}
