import sampleMessage from "@assets/audio/message_work_emergency.m4a";
import { Asset } from "expo-asset";

import type { Services } from "@/services/services";
import type { VoiceRecorder } from "@/services/voice-recorder";

import { addPreviewOption } from "../controls/control-panel";

/** Needs no microphone: every recording is a copy of a bundled message. */
export function createSampleVoiceRecorder({
  fileStore,
  createId,
}: Pick<Services, "fileStore" | "createId">): VoiceRecorder {
  const permissionOption = addPreviewOption("Voice recording", ["granted", "denied"]);
  return {
    requestPermission: async () => permissionOption.getValue() === "granted",
    startRecording: async () => ({
      async stop() {
        const response = await fetch(Asset.fromModule(sampleMessage).uri);
        const uri = fileStore.getCacheUri(`Audio/${createId()}.m4a`);
        await fileStore.writeFile(uri, new Uint8Array(await response.arrayBuffer()));
        return uri;
      },
    }),
  };
}
