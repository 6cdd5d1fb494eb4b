import type { ReactNode } from "react";

import type { IncomingViewProps } from "./call-view-props";
import { CallButton, CallButtonRow } from "./CallButton";
import { IosCallLayout } from "./IosCallLayout";

export function IosIncomingView({ caller, onAnswer, onDecline }: IncomingViewProps): ReactNode {
  return (
    <IosCallLayout caller={caller} status="mobile">
      <CallButtonRow>
        <CallButton variant="plain" icon="remind" label="Remind Me" onPress={onDecline} />
        <CallButton variant="plain" icon="message" label="Message" onPress={onDecline} />
      </CallButtonRow>
      <CallButtonRow>
        <CallButton variant="end" icon="end" label="Decline" onPress={onDecline} />
        <CallButton variant="accept" icon="accept" label="Accept" onPress={onAnswer} />
      </CallButtonRow>
    </IosCallLayout>
  );
}
