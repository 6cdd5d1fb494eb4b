import { Asset } from "expo-asset";

import type { Audio } from "@/services/audio";

/** A browser has one output, and refuses to play before the first click. A refusal ends the playback. */
export function createBrowserAudio(): Audio {
  let endCurrentPlayback: (() => void) | undefined;

  return {
    playSound(source, { isLooping = false, onEnd }) {
      endCurrentPlayback?.();
      endCurrentPlayback = endPlayback;

      const element = document.createElement("audio");
      element.src = Asset.fromModule(source).uri;
      element.loop = isLooping;
      element.addEventListener("ended", endPlayback);
      element.play().catch(endPlayback);

      function stopPlayback(): void {
        element.pause();
        if (endCurrentPlayback === endPlayback) endCurrentPlayback = undefined;
      }

      function endPlayback(): void {
        if (endCurrentPlayback !== endPlayback) return;
        stopPlayback();
        onEnd?.();
      }

      return { setMode: () => undefined, stop: stopPlayback };
    },
  };
}
