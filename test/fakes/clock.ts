/** Friday 8 January 2027, noon in Los Angeles. */
export const TEST_START_TIME = new Date("2027-01-08T12:00:00-08:00").getTime();

export function createManualClock(startTime = TEST_START_TIME) {
  let currentTime = startTime;
  return {
    now: () => currentTime,
    advanceTime(durationMs: number) {
      currentTime += durationMs;
    },
  };
}
