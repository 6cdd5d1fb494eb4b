import type { ReactNode } from "react";

import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";

export function CreateAccountContainer(props: { footer?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Fondly" title="Create account" />}
      {...props}
    />
  );
}
