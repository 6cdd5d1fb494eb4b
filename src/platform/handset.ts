import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform, Vibration } from "react-native";

import type { Handset } from "@/services/handset";

/** Android alternates pause and vibration durations. On iOS a vibration has a fixed length, and these are intervals. */
const RING_VIBRATION_PATTERN = Platform.OS === "android" ? [0, 1000, 1000] : [0, 500, 1700];

let wakeLockCount = 0;

export const handset: Handset = {
  callScreenStyle: Platform.OS === "android" ? "android" : "ios",
  startVibration() {
    Vibration.vibrate(RING_VIBRATION_PATTERN, true);
    return () => Vibration.cancel();
  },
  // Android rejects both calls without a current activity, when there is no screen to keep awake.
  keepScreenAwake() {
    // A call and an export can overlap, so each lock has its own tag.
    const tag = `wake-lock-${++wakeLockCount}`;
    void Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
  },
};
