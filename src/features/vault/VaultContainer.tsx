import type { ReactNode } from "react";

import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";

/** The screen around each step that precedes the Vault's contents. */
export function VaultContainer({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Private media" title="Vault" />}
      footer={footer}
    >
      {children}
    </ScreenContainer>
  );
}
