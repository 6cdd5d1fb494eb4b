import { type ReactNode, useEffect } from "react";

import { useSound } from "@/components/use-sound";
import type { CallChoices } from "@/domain/call-choices";
import { useServices } from "@/services/services-context";

import { useCallController } from "../call-controller-context";
import { RINGTONE_SOURCES } from "../call-sounds";
import { useIsInBackground } from "../use-is-in-background";
import { AndroidIncomingView } from "./AndroidIncomingView";
import { IosIncomingView } from "./IosIncomingView";

const VIEWS = { ios: IosIncomingView, android: AndroidIncomingView };

export function IncomingCall({ choices }: { choices: CallChoices }): ReactNode {
  const { handset } = useServices();
  const { sendEvents } = useCallController();
  // A player that is only paused in the background would resume after the call has timed out.
  const isAudible = !useIsInBackground();

  useSound(isAudible ? RINGTONE_SOURCES[choices.ringtone] : null, { mode: "speaker", isLooping: true });
  useEffect(() => (isAudible ? handset.startVibration() : undefined), [handset, isAudible]);

  const IncomingView = VIEWS[handset.callScreenStyle];
  return (
    <IncomingView
      caller={choices}
      onAnswer={() => sendEvents("answer")}
      onDecline={() => sendEvents("decline")}
    />
  );
}
