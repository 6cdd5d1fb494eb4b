import type { ReactNode } from "react";

import { ColorSchemeContext } from "@/theme/theme-context";

import { MissingSecretGate } from "./MissingSecretGate";
import { VaultContainer } from "./VaultContainer";
import { VaultIntroductionGate } from "./VaultIntroductionGate";
import { VaultLockGate } from "./VaultLockGate";

/** Every step that precedes the use of the Vault, in order. */
export function VaultGate({ children }: { children(recoveryCode: string): ReactNode }): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <VaultLockGate>
        <MissingSecretGate Container={VaultContainer}>
          <VaultIntroductionGate>{children}</VaultIntroductionGate>
        </MissingSecretGate>
      </VaultLockGate>
    </ColorSchemeContext>
  );
}
