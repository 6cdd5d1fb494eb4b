import lockedOut from "@assets/audio/message_locked_out.m4a";
import workEmergency from "@assets/audio/message_work_emergency.m4a";
import chimes from "@assets/audio/ring_chimes.wav";
import classic from "@assets/audio/ring_classic.wav";
import marimba from "@assets/audio/ring_marimba.wav";
import pulse from "@assets/audio/ring_pulse.wav";

import type { CallChoices, Ringtone } from "@/domain/call-choices";
import type { SoundSource } from "@/services/audio";
import type { FileStore } from "@/services/file-store";

export const RINGTONE_SOURCES: Record<Ringtone, SoundSource> = { marimba, chimes, classic, pulse };

export interface VoiceMessage {
  id: CallChoices["message"];
  title: string;
  durationMs: number;
  source: SoundSource;
}

const DEFAULT_MESSAGE: VoiceMessage = {
  id: "locked-out",
  title: "“I'm locked out”",
  durationMs: 34_000,
  source: lockedOut,
};

const BUNDLED_MESSAGES: VoiceMessage[] = [
  DEFAULT_MESSAGE,
  { id: "work-emergency", title: "“Work emergency”", durationMs: 32_000, source: workEmergency },
];

export function listMessages({ recording }: CallChoices, fileStore: FileStore): VoiceMessage[] {
  if (!recording) return BUNDLED_MESSAGES;
  const source = fileStore.getDocumentUri(recording.path);
  return [
    ...BUNDLED_MESSAGES,
    { id: "recording", title: "Your recording", durationMs: recording.durationMs, source },
  ];
}

export function getChosenMessage(choices: CallChoices, fileStore: FileStore): VoiceMessage {
  return listMessages(choices, fileStore).find(({ id }) => id === choices.message) ?? DEFAULT_MESSAGE;
}
