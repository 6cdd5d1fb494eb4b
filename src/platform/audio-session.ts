import { Mutex } from "async-mutex";
import { type AudioMode as NativeAudioMode, setAudioModeAsync } from "expo-audio";

import type { AudioMode } from "@/services/audio";

type SessionMode = AudioMode | "recording" | "default";

const DEFAULT_MODE: NativeAudioMode = {
  playsInSilentMode: false,
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
  shouldPlayInBackground: false,
  interruptionMode: "mixWithOthers",
};
const SPEAKER_MODE: NativeAudioMode = {
  ...DEFAULT_MODE,
  playsInSilentMode: true,
  interruptionMode: "doNotMix",
};

// setAudioModeAsync resets omitted fields, differently per platform, so each mode is complete.
const NATIVE_MODES: Record<SessionMode, NativeAudioMode> = {
  default: DEFAULT_MODE,
  music: { ...DEFAULT_MODE, interruptionMode: "doNotMix" },
  speaker: SPEAKER_MODE,
  // iOS ignores the earpiece flag outside a play-and-record session.
  earpiece: { ...SPEAKER_MODE, allowsRecording: true, shouldRouteThroughEarpiece: true },
  recording: { ...SPEAKER_MODE, allowsRecording: true },
};

const mutex = new Mutex();

/** Applies modes in call order, so that a finished sound's reset cannot overtake the next sound's mode. */
export function setSessionMode(mode: SessionMode): Promise<void> {
  return mutex.runExclusive(() => setAudioModeAsync(NATIVE_MODES[mode]));
}

/** iOS refuses a mode during a real phone call. The previous mode then stays until the next sound sets its own. */
export async function trySetSessionMode(mode: SessionMode): Promise<void> {
  await Promise.allSettled([setSessionMode(mode)]);
}
