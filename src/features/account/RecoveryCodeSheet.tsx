import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Sheet } from "@/components/Sheet";
import { RecoveryCodeCard } from "@/features/vault/RecoveryCodeCard";
import { SPACING } from "@/theme/layout";

export function RecoveryCodeSheet({
  recoveryCode,
  onClose,
}: {
  recoveryCode: string;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title="Keep it private" onClose={onClose}>
      <AppText color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
        Anyone who has this code can open your journal. Never share it.
      </AppText>
      <RecoveryCodeCard recoveryCode={recoveryCode} />
    </Sheet>
  );
}
