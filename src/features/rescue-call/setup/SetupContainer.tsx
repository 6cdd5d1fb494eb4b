import type { ComponentProps, ReactNode } from "react";

import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ColorSchemeContext } from "@/theme/theme-context";

export function SetupContainer(props: Omit<ComponentProps<typeof ScreenContainer>, "header">): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <ScreenContainer
        header={<ScreenHeader navigation="back" overline="Stays on this phone" title="Rescue Call" />}
        {...props}
      />
    </ColorSchemeContext>
  );
}
