import type { ReactNode } from "react";

import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";

/** The screen around each step that precedes the Vault's contents. */
export function VaultContainer({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenContainer header={<ScreenHeader navigation="back" overline="Private media" title="Vault" />}>
      {children}
    </ScreenContainer>
  );
}
