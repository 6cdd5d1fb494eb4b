import { type ReactNode, useEffect } from "react";
import { create } from "zustand";

import type { ColorScheme } from "@/theme/colors";
import { SPACING } from "@/theme/layout";
import { ColorSchemeContext, useTheme } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** For a screen that is dark in both themes. */
  colorScheme?: ColorScheme;
}

const useConfirmationStore = create<{
  request: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}>(() => ({ request: null }));

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

export function cancelConfirmation(): void {
  settleRequest(false);
}

/** Asks the user in a sheet. Resolves to false when they cancel or dismiss it. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...confirmation, resolve } }));
}

export function ConfirmationHost(): ReactNode {
  const { scheme } = useTheme();
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => cancelConfirmation, []);
  if (!request) return null;

  return (
    <ColorSchemeContext value={request.colorScheme ?? scheme}>
      <Sheet
        title={request.title}
        onClose={cancelConfirmation}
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
              onPress={cancelConfirmation}
            />
          </>
        }
      >
        <AppText color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
          {request.message}
        </AppText>
      </Sheet>
    </ColorSchemeContext>
  );
}
