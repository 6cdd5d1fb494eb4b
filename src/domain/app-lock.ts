import { z } from "zod";

import type { SettingDefinition } from "./setting";

const appLockSchema = z.object({ isEnabled: z.boolean(), timeoutMs: z.int().min(0) });
export type AppLock = z.infer<typeof appLockSchema>;

export const APP_LOCK_SETTING: SettingDefinition<AppLock> = {
  key: "appLock",
  scope: "device",
  schema: appLockSchema,
  defaultValue: { isEnabled: false, timeoutMs: 0 },
};

/** The wall clock can be set by whoever holds the device. The monotonic clock can pause while the device sleeps. */
export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

const MAX_CLOCK_CORRECTION_MS = 2000;

/** A wall clock that was set back counts as expired, because the real duration is then unknown. */
export function hasTimeoutExpired(start: ClockReading, end: ClockReading, timeoutMs: number): boolean {
  const wallDurationMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicDurationMs = end.monotonicTimeMs - start.monotonicTimeMs;
  return wallDurationMs >= timeoutMs || wallDurationMs < monotonicDurationMs - MAX_CLOCK_CORRECTION_MS;
}
