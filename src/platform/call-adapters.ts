import type { CallServices } from "@/services/call-services";
import type { CoreServices } from "@/services/services";

import { createAudio } from "./audio";
import { handset } from "./handset";
import { createNotifier } from "./notifier";
import { createQuickAction } from "./quick-action";
import { voiceRecorder } from "./voice-recorder";

export function createCallAdapters(_core: CoreServices): CallServices {
  return {
    notifier: createNotifier(),
    audio: createAudio(),
    voiceRecorder,
    handset,
    quickAction: createQuickAction(),
  };
}
