import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useSettingMutation } from "@/db/hooks/use-setting";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";

// PENDING
export function HomeAddressStepScreen(): ReactNode {
  const onboarding = useSettingMutation(IS_ONBOARDED_SETTING);
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Optional" title="Where's home?" />}
      footer={<Button label="Skip for now" onPress={() => onboarding.mutate(true)} />}
    >
      {null}
    </ScreenContainer>
  );
}
