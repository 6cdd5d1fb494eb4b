import { z } from "zod";

import { type CallChoices, callChoicesSchema } from "./call-choices";
import { timestampSchema } from "./fields";
import { MINUTE_MS } from "./local-time";
import type { LocalNotification } from "./notification";
import type { SettingDefinition } from "./setting";

const RING_COUNT = 4;
// A ringtone lasts 20 seconds, and the sounds of notifications that follow each other sooner would overlap.
export const RING_INTERVAL_MS = 22_000;
export const RING_TIMEOUT_MS = RING_COUNT * RING_INTERVAL_MS;

/** How long after a call a launch still opens on the neutral screen, because someone may still be watching. */
export const NEUTRAL_SCREEN_TIMEOUT_MS = 120 * MINUTE_MS;

const rescueCallSchema = z.object({
  choices: callChoicesSchema,
  fireAt: timestampSchema,
  state: z.enum(["scheduled", "ringing", "answered", "ended", "cancelled"]),
  stateChangedAt: timestampSchema,
  isMissed: z.boolean(),
  /** Whether the standby, call or neutral screen covers the journal. */
  isScreenShown: z.boolean(),
});

export type RescueCall = z.infer<typeof rescueCallSchema>;

export const RESCUE_CALL_SETTING: SettingDefinition<RescueCall | null> = {
  key: "rescueCall",
  scope: "device",
  schema: rescueCallSchema.nullable(),
  defaultValue: null,
};

export function createCall(
  choices: CallChoices,
  now: number,
  fireAt = now + choices.delayMinutes * MINUTE_MS,
): RescueCall {
  return { choices, fireAt, state: "scheduled", stateChangedAt: now, isMissed: false, isScreenShown: false };
}

export function createStandbyCall(choices: CallChoices, now: number, fireAt?: number): RescueCall {
  return { ...createCall(choices, now, fireAt), isScreenShown: true };
}

/** Returns whether a banner at `time` would probably appear above one of `call`'s screens. */
export function isScreenShownAt(call: RescueCall | null, time: number): boolean {
  return call !== null && call.isScreenShown && time < call.fireAt + NEUTRAL_SCREEN_TIMEOUT_MS;
}

function isCallInProgress({ state }: RescueCall): boolean {
  return state === "ringing" || state === "answered";
}

function isAwaitingAnswer({ state }: RescueCall): boolean {
  return state === "scheduled" || state === "ringing";
}

/** Returns the time at which a "tick" event next changes `call`, or null when only the user can change it. */
export function getNextDeadline(call: RescueCall): number | null {
  if (call.state === "scheduled") return call.fireAt;
  return call.state === "ringing" ? call.fireAt + RING_TIMEOUT_MS : null;
}

function showState(call: RescueCall, state: RescueCall["state"], now: number): RescueCall {
  return { ...call, state, stateChangedAt: now, isMissed: false, isScreenShown: true };
}

function applyElapsedTime(call: RescueCall, now: number): RescueCall {
  const timeoutAt = call.fireAt + RING_TIMEOUT_MS;
  if (isAwaitingAnswer(call) && now >= timeoutAt)
    return { ...showState(call, "ended", timeoutAt), isMissed: true };
  return call.state === "scheduled" && now >= call.fireAt ? showState(call, "ringing", now) : call;
}

function restoreAtLaunch(storedCall: RescueCall, now: number): RescueCall {
  const call =
    storedCall.state === "answered"
      ? showState(storedCall, "ended", storedCall.stateChangedAt)
      : applyElapsedTime(storedCall, now);
  const isExpired = !isAwaitingAnswer(call) && now - call.stateChangedAt >= NEUTRAL_SCREEN_TIMEOUT_MS;
  return isExpired && call.isScreenShown ? { ...call, isScreenShown: false } : call;
}

/** Restarts the ring timeout, even of a missed call: Android can deliver the notification long after `fireAt`. */
function openFromNotification(call: RescueCall, now: number): RescueCall {
  return isAwaitingAnswer(call) || call.isMissed
    ? { ...showState(call, "ringing", now), fireAt: now }
    : { ...call, isScreenShown: true };
}

const TRANSITIONS = {
  tick: applyElapsedTime,
  launch: restoreAtLaunch,
  open: openFromNotification,
  answer: (call, now) => (call.state === "ringing" ? showState(call, "answered", now) : call),
  decline: (call, now) => (call.state === "ringing" ? showState(call, "ended", now) : call),
  hangUp: (call, now) => (call.state === "answered" ? showState(call, "ended", now) : call),
  cancel: (call, now) =>
    call.state === "scheduled" ? { ...call, state: "cancelled", stateChangedAt: now } : call,
  showStandby: (call) => (call.state === "scheduled" ? { ...call, isScreenShown: true } : call),
  showJournal: (call) => (isCallInProgress(call) ? call : { ...call, isScreenShown: false }),
} satisfies Record<string, (call: RescueCall, now: number) => RescueCall>;

export type CallEvent = keyof typeof TRANSITIONS;

/** Returns `call` itself when `event` does not apply to its state. */
export function applyCallEvent(call: RescueCall, event: CallEvent, now: number): RescueCall {
  return TRANSITIONS[event](call, now);
}

/** Returns the notifications that should be pending or delivered for `call`. */
export function planCallNotifications(call: RescueCall | null, now: number): LocalNotification[] {
  if (!call || !isAwaitingAnswer(call)) return [];

  const { callerName, ringtone } = call.choices;
  return (
    Array.from({ length: RING_COUNT }, (_, index) => call.fireAt + index * RING_INTERVAL_MS)
      // Once the app itself rings, the sound of a delivered notification would overlap its ringtone.
      .filter((fireAt) => call.state === "scheduled" || fireAt > now)
      .map((fireAt) => ({ kind: "call", id: `call:${fireAt}`, title: callerName, fireAt, ringtone }))
  );
}

/** Returns "00:07", "12:30" or "1:02:03". */
export function formatCallDuration(durationMs: number): string {
  const time = new Date(Math.max(0, durationMs));
  const minutesAndSeconds = time.toISOString().slice(14, 19);
  return time.getUTCHours() > 0 ? `${time.getUTCHours()}:${minutesAndSeconds}` : minutesAndSeconds;
}
