interface Recording {
  /** Returns the URI of a temporary file, which the caller moves or deletes. Call it once. */
  stop(): Promise<string>;
}

export interface VoiceRecorder {
  /** Returns false when microphone access is denied. */
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<Recording>;
}
