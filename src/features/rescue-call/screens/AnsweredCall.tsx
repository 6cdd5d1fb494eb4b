import { type ReactNode, useState } from "react";

import { useSound } from "@/components/use-sound";
import type { CallChoices } from "@/domain/call-choices";
import { formatCallDuration } from "@/domain/rescue-call";
import { useServices } from "@/services/services-context";
import { useNow } from "@/services/use-now";

import { useCallController } from "../call-controller-context";
import { getChosenMessage } from "../call-sounds";
import { useIsInBackground } from "../use-is-in-background";
import { AndroidAnsweredView } from "./AndroidAnsweredView";
import type { Toggle } from "./call-view-props";
import { IosAnsweredView } from "./IosAnsweredView";

const VIEWS = { ios: IosAnsweredView, android: AndroidAnsweredView };

/** Shorter than a second, so that timer drift never skips one. */
const REFRESH_INTERVAL_MS = 250;

function useToggle(): Toggle {
  const [isOn, setIsOn] = useState(false);
  return { isOn, onPress: () => setIsOn(!isOn) };
}

export function AnsweredCall({
  choices,
  answeredAt,
}: {
  choices: CallChoices;
  answeredAt: number;
}): ReactNode {
  const { handset, fileStore } = useServices();
  const { sendEvents } = useCallController();
  const now = useNow(REFRESH_INTERVAL_MS);
  const speaker = useToggle();
  const mute = useToggle();
  const keypad = useToggle();
  const isInBackground = useIsInBackground();
  const [hasMessageEnded, setHasMessageEnded] = useState(false);

  // Android's earpiece mode applies to every app, and only stopping the sound resets it.
  const isMessagePlaying = choices.mode === "audio" && !hasMessageEnded && !isInBackground;
  useSound(isMessagePlaying ? getChosenMessage(choices, fileStore).source : null, {
    mode: speaker.isOn ? "speaker" : "earpiece",
    onEnd: () => setHasMessageEnded(true),
  });

  const AnsweredView = VIEWS[handset.callScreenStyle];
  return (
    <AnsweredView
      caller={choices}
      durationText={formatCallDuration(now - answeredAt)}
      speaker={speaker}
      mute={mute}
      keypad={keypad}
      onHangUp={() => sendEvents("hangUp")}
    />
  );
}
