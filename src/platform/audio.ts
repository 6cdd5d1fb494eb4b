import { createAudioPlayer } from "expo-audio";

import type { Audio } from "@/services/audio";

import { trySetSessionMode } from "./audio-session";

export function createAudio(): Audio {
  let endCurrentPlayback: (() => void) | undefined;

  return {
    playSound(source, { mode, isLooping = false, onEnd }) {
      endCurrentPlayback?.();
      endCurrentPlayback = endPlayback;

      let isReleased = false;
      const player = createAudioPlayer(source);
      player.loop = isLooping;
      const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
        if (error || (didJustFinish && !isLooping)) endPlayback();
      });

      function releasePlayer(): void {
        if (isReleased) return;
        isReleased = true;
        subscription.remove();
        // `pause` gives up the audio session, `remove` unregisters the player and `release` frees it.
        player.pause();
        player.remove();
        player.release();
        void trySetSessionMode("default");
      }

      function endPlayback(): void {
        if (isReleased) return;
        releasePlayer();
        onEnd?.();
      }

      trySetSessionMode(mode)
        .then(() => {
          if (!isReleased) player.play();
        })
        .catch(endPlayback);

      return {
        setMode(newMode) {
          if (!isReleased) void trySetSessionMode(newMode);
        },
        stop: releasePlayer,
      };
    },
  };
}
