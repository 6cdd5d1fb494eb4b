import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { navigateBack } from "@/components/navigate-back";
import { QueryFallback } from "@/components/QueryContent";
import { useSettingQuery } from "@/db/hooks/use-setting";
import { CALL_CHOICES_SETTING } from "@/domain/call-choices";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";

import { useCallController } from "../call-controller-context";
import { CallSetup } from "./CallSetup";
import { ScheduledCall } from "./ScheduledCall";
import { SetupContainer } from "./SetupContainer";

export function RescueCallScreen(): ReactNode {
  const { device } = useServices();
  const call = useObservable(useCallController().call);
  const choicesQuery = useSettingQuery(CALL_CHOICES_SETTING);

  if (device.isTablet) {
    return (
      <SetupContainer>
        <EmptyState
          icon="phone-portrait-outline"
          title="This one needs a phone"
          message="Open Fondly on your phone to schedule a call."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </SetupContainer>
    );
  }
  if (call?.state === "scheduled") return <ScheduledCall call={call} />;
  if (choicesQuery.data) return <CallSetup choices={choicesQuery.data} />;
  return (
    <SetupContainer>
      <QueryFallback query={choicesQuery} />
    </SetupContainer>
  );
}
