import type { Audio } from "./audio";
import type { Handset } from "./handset";
import type { Notifier } from "./notifier";
import type { QuickAction } from "./quick-action";
import type { VoiceRecorder } from "./voice-recorder";

export interface CallServices {
  notifier: Notifier;
  audio: Audio;
  voiceRecorder: VoiceRecorder;
  handset: Handset;
  quickAction: QuickAction;
}
