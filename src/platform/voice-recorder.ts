import { AudioModule, RecordingPresets, requestRecordingPermissionsAsync } from "expo-audio";
import { Platform } from "react-native";

import { runSystemDialog } from "@/services/system-dialog";
import type { VoiceRecorder } from "@/services/voice-recorder";

import { setSessionMode, trySetSessionMode } from "./audio-session";

// The native constructor reads its platform's options from the top level.
const PRESET = RecordingPresets.HIGH_QUALITY;
const RECORDING_OPTIONS = { ...PRESET, ...(Platform.OS === "android" ? PRESET.android : PRESET.ios) };

export const voiceRecorder: VoiceRecorder = {
  requestPermission: async () => (await runSystemDialog(requestRecordingPermissionsAsync)).granted,
  async startRecording() {
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);

    async function releaseRecorder(): Promise<void> {
      recorder.release();
      await trySetSessionMode("default");
    }

    try {
      await setSessionMode("recording");
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder();
      throw error;
    }

    return {
      async stop() {
        try {
          await recorder.stop();
          if (!recorder.uri) throw new Error("recorder.uri is empty after stop()");
          return recorder.uri;
        } finally {
          await releaseRecorder();
        }
      },
    };
  },
};
