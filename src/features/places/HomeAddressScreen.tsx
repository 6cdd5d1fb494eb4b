import type { ReactNode } from "react";

import { navigateBack } from "@/components/navigate-back";
import { ScreenHeader } from "@/components/ScreenHeader";

import { HomeAddressForm } from "./HomeAddressForm";

export function HomeAddressScreen(): ReactNode {
  return (
    <HomeAddressForm
      canAutoFocus
      header={<ScreenHeader navigation="back" overline="Where drives start" title="Home address" />}
      getSubmitLabel={({ isEmpty, hasStoredAddress }) =>
        isEmpty && hasStoredAddress ? "Remove address" : "Save address"
      }
      onSaved={navigateBack}
    />
  );
}
