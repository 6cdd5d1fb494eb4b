import type { Audio, PlaybackOptions, SoundSource } from "@/services/audio";

type Sound = PlaybackOptions & { source: SoundSource };

export interface FakeAudio extends Audio {
  /** Null while nothing plays. */
  currentSound: Sound | null;
  /** Every sound that was started, in order. */
  playedSounds: Sound[];
  /** Lets the current sound reach its end. */
  finishSound(): void;
}

export function createFakeAudio(): FakeAudio {
  const audio: FakeAudio = {
    currentSound: null,
    playedSounds: [],
    finishSound() {
      const sound = audio.currentSound;
      audio.currentSound = null;
      sound?.onEnd?.();
    },
    playSound(source, options) {
      audio.finishSound();
      const sound = { source, ...options };
      audio.currentSound = sound;
      audio.playedSounds.push(sound);
      return {
        setMode(mode) {
          if (audio.currentSound === sound) sound.mode = mode;
        },
        stop() {
          if (audio.currentSound === sound) audio.currentSound = null;
        },
      };
    },
  };
  return audio;
}
