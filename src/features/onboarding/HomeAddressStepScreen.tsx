import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { ScreenHeader } from "@/components/ScreenHeader";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { HomeAddressForm } from "@/features/places/HomeAddressForm";

import { RouteIllustration } from "./RouteIllustration";

export function HomeAddressStepScreen(): ReactNode {
  return (
    <HomeAddressForm
      header={<ScreenHeader navigation="back" overline="Optional" title="Where's home?" />}
      getSubmitLabel={({ isEmpty }) => (isEmpty ? "Skip for now" : "Continue")}
      onSubmit={(transaction) => writeSetting(transaction, IS_ONBOARDED_SETTING, true)}
    >
      <RouteIllustration />
      <AppText color="textSecondary" align="center">
        Each profile can show how far the drive is. Just your town is enough.
      </AppText>
    </HomeAddressForm>
  );
}
