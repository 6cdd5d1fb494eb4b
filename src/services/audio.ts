/** An imported asset's id, or a file URI. */
export type SoundSource = number | string;

/** "music" is muted by the silent switch. "speaker" and "earpiece" are not. */
export type AudioMode = "music" | "speaker" | "earpiece";

export interface PlaybackOptions {
  mode: AudioMode;
  isLooping?: boolean;
  /** Called when the sound finishes, fails or is replaced by another, but not after `stop`. */
  onEnd?(): void;
}

/** Both methods do nothing once the playback has ended. */
export interface Playback {
  setMode(mode: AudioMode): void;
  stop(): void;
}

export interface Audio {
  /** Replaces the current sound. Playback pauses in the background, and its end restores the default audio mode. */
  playSound(source: SoundSource, options: PlaybackOptions): Playback;
}
