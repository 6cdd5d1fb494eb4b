import type { CallServices } from "@/services/call-services";
import type { CoreServices } from "@/services/services";

import { createBrowserAudio } from "./audio";
import { createBrowserHandset } from "./handset";
import { createBrowserNotifier } from "./notifier";
import { createBrowserQuickAction } from "./quick-action";
import { createSampleVoiceRecorder } from "./voice-recorder";

export function createCallStandIns(core: CoreServices): CallServices {
  return {
    notifier: createBrowserNotifier(core),
    audio: createBrowserAudio(),
    voiceRecorder: createSampleVoiceRecorder(core),
    handset: createBrowserHandset(),
    quickAction: createBrowserQuickAction(),
  };
}
