import fc from "fast-check";

import { CALL_CHOICES_SETTING } from "./call-choices";
import {
  applyCallEvent,
  type CallEvent,
  createCall,
  formatCallDuration,
  NEUTRAL_SCREEN_TIMEOUT_MS,
  planCallNotifications,
  type RescueCall,
  RING_INTERVAL_MS,
  RING_TIMEOUT_MS,
} from "./rescue-call";

const FIRE_AT = 1_000_000;
const TIMEOUT_AT = FIRE_AT + RING_TIMEOUT_MS;

function buildCall(state: RescueCall["state"], overrides: Partial<RescueCall> = {}): RescueCall {
  const call = createCall(CALL_CHOICES_SETTING.defaultValue, FIRE_AT, FIRE_AT);
  return { ...call, state, isScreenShown: state === "ringing" || state === "answered", ...overrides };
}

describe("applyCallEvent", () => {
  it.each([
    ["scheduled", "tick", "ringing"],
    ["scheduled", "launch", "ringing"],
    ["scheduled", "open", "ringing"],
    ["ringing", "answer", "answered"],
    ["ringing", "decline", "ended"],
    ["answered", "hangUp", "ended"],
    ["answered", "launch", "ended"],
  ] as const)("moves a due %s call on %s to %s, and covers the journal", (state, event, expectedState) => {
    expect(applyCallEvent(buildCall(state), event, FIRE_AT)).toMatchObject({
      state: expectedState,
      isScreenShown: true,
      isMissed: false,
    });
  });

  it.each([true, false])("cancels a scheduled call and leaves isScreenShown %s", (isScreenShown) => {
    const call = applyCallEvent(buildCall("scheduled", { isScreenShown }), "cancel", 0);

    expect(call).toMatchObject({ state: "cancelled", isScreenShown });
  });

  it.each([
    ["scheduled", ["tick", "launch", "answer", "decline", "hangUp"]],
    ["ringing", ["tick", "launch", "hangUp", "cancel", "showStandby", "showJournal"]],
    ["answered", ["tick", "answer", "decline", "cancel", "showStandby", "showJournal"]],
    ["ended", ["tick", "launch", "answer", "decline", "hangUp", "cancel", "showStandby"]],
    ["cancelled", ["tick", "launch", "answer", "decline", "hangUp", "cancel", "showStandby"]],
  ] as const)("leaves a %s call unchanged on %j", (state, events) => {
    const call = buildCall(state);

    for (const event of events) expect(applyCallEvent(call, event, FIRE_AT - 1)).toBe(call);
  });

  it.each(["scheduled", "ringing"] as const)("ends a %s call as missed after the ring timeout", (state) => {
    expect(applyCallEvent(buildCall(state), "tick", TIMEOUT_AT)).toMatchObject({
      state: "ended",
      isMissed: true,
      isScreenShown: true,
    });
  });

  it("rings a missed call for a full timeout when its late notification is tapped", () => {
    const now = TIMEOUT_AT + 600_000;

    expect(applyCallEvent(buildCall("ended", { isMissed: true }), "open", now)).toMatchObject({
      state: "ringing",
      fireAt: now,
    });
  });

  it("opens the neutral screen when a declined call's notification is tapped", () => {
    expect(applyCallEvent(buildCall("ended"), "open", FIRE_AT)).toMatchObject({
      state: "ended",
      isScreenShown: true,
    });
  });

  it.each([
    ["scheduled", "showStandby", true],
    ["scheduled", "showJournal", false],
    ["ended", "showJournal", false],
  ] as const)("keeps a call %s on %s, with isScreenShown %s", (state, event, isScreenShown) => {
    const call = buildCall(state, { isScreenShown: !isScreenShown });

    expect(applyCallEvent(call, event, 0)).toMatchObject({ state, isScreenShown });
  });

  it.each([
    [NEUTRAL_SCREEN_TIMEOUT_MS - 1, true],
    [NEUTRAL_SCREEN_TIMEOUT_MS, false],
  ])("launches %d ms after a missed call with isScreenShown %s", (elapsedMs, isScreenShown) => {
    const call = applyCallEvent(buildCall("scheduled"), "launch", TIMEOUT_AT + elapsedMs);

    expect(call).toMatchObject({ state: "ended", isScreenShown });
  });

  it("never uncovers the journal of a running app without showJournal", () => {
    const event = fc.constantFrom<CallEvent>(
      "tick",
      "open",
      "answer",
      "decline",
      "hangUp",
      "cancel",
      "showStandby",
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(event, fc.nat(2 * NEUTRAL_SCREEN_TIMEOUT_MS))), (steps) => {
        let call = buildCall("scheduled", { isScreenShown: true });
        for (const [name, now] of steps) {
          call = applyCallEvent(call, name, now);
          expect(call.isScreenShown).toBe(true);
        }
      }),
      { seed: 1 },
    );
  });
});

describe("planCallNotifications", () => {
  const getOffsets = (call: RescueCall, now: number) =>
    planCallNotifications(call, now).map(({ fireAt }) => fireAt - FIRE_AT);

  it("repeats a scheduled call at intervals longer than a ringtone", () => {
    expect(getOffsets(buildCall("scheduled"), 0)).toEqual([0, 22_000, 44_000, 66_000]);
  });

  it("keeps only the later repeats once the app itself rings", () => {
    expect(getOffsets(buildCall("ringing"), FIRE_AT + RING_INTERVAL_MS)).toEqual([44_000, 66_000]);
  });

  it.each(["answered", "ended", "cancelled"] as const)("plans none for a call that is %s", (state) => {
    expect(getOffsets(buildCall(state), FIRE_AT)).toEqual([]);
  });
});

it.each([
  [-5, "00:00"],
  [7_900, "00:07"],
  [750_000, "12:30"],
  [3_723_000, "1:02:03"],
])("formats a call of %d ms as %s", (durationMs, expected) => {
  expect(formatCallDuration(durationMs)).toBe(expected);
});
