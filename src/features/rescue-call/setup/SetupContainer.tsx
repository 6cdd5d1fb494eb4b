import type { ReactNode } from "react";

import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ColorSchemeContext } from "@/theme/theme-context";

export function SetupContainer({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <ScreenContainer
        header={<ScreenHeader navigation="back" overline="Stays on this phone" title="Rescue Call" />}
        footer={footer}
      >
        {children}
      </ScreenContainer>
    </ColorSchemeContext>
  );
}
