import { useEffect, useEffectEvent, useRef } from "react";

import type { Playback, PlaybackOptions, SoundSource } from "@/services/audio";
import { useServices } from "@/services/services-context";

import { useIsCallScreenShown } from "./call-screen-context";

/**
 * Plays `source` until it is null, the component unmounts or a Rescue Call screen covers it. A changed `mode`
 * reroutes the sound without restarting it.
 */
export function useSound(source: SoundSource | null, { mode, isLooping, onEnd }: PlaybackOptions): void {
  const { audio } = useServices();
  const audibleSource = useIsCallScreenShown() ? null : source;
  const playbackRef = useRef<Playback | null>(null);

  const handleEnd = useEffectEvent(() => onEnd?.());
  const startPlayback = useEffectEvent((newSource: SoundSource) =>
    audio.playSound(newSource, { mode, isLooping, onEnd: () => handleEnd() }),
  );

  useEffect(() => playbackRef.current?.setMode(mode), [mode]);

  useEffect(() => {
    if (audibleSource === null) return;
    const playback = startPlayback(audibleSource);
    playbackRef.current = playback;
    return () => playback.stop();
  }, [audibleSource]);
}
