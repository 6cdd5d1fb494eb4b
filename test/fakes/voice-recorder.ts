import type { Services } from "@/services/services";
import type { VoiceRecorder } from "@/services/voice-recorder";

export interface FakeVoiceRecorder extends VoiceRecorder {
  isPermissionGranted: boolean;
  isRecording: boolean;
}

export function createFakeVoiceRecorder({
  fileStore,
  createId,
}: Pick<Services, "fileStore" | "createId">): FakeVoiceRecorder {
  const recorder: FakeVoiceRecorder = {
    isPermissionGranted: true,
    isRecording: false,
    requestPermission: async () => recorder.isPermissionGranted,
    async startRecording() {
      recorder.isRecording = true;
      return {
        async stop() {
          recorder.isRecording = false;
          const uri = fileStore.getCacheUri(`Audio/${createId()}.m4a`);
          await fileStore.writeFile(uri, Uint8Array.of(1, 2, 3));
          return uri;
        },
      };
    },
  };
  return recorder;
}
