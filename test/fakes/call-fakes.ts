import type { CallServices } from "@/services/call-services";
import type { CoreServices } from "@/services/services";

import { createFakeAudio } from "./audio";
import { createFakeHandset } from "./handset";
import { createFakeNotifier } from "./notifier";
import { createFakeQuickAction } from "./quick-action";
import { createFakeVoiceRecorder } from "./voice-recorder";

export function createCallFakes(core: CoreServices) {
  return {
    notifier: createFakeNotifier(core.clock),
    audio: createFakeAudio(),
    voiceRecorder: createFakeVoiceRecorder(core),
    handset: createFakeHandset(),
    quickAction: createFakeQuickAction(),
  } satisfies CallServices;
}
