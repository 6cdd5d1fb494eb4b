import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform, Vibration } from "react-native";

import type { Handset } from "@/services/handset";

/** Android alternates pause and vibration durations. On iOS a vibration has a fixed length, and these are intervals. */
const RING_VIBRATION_PATTERN = Platform.OS === "android" ? [0, 1000, 1000] : [0, 500, 1700];

const KEEP_AWAKE_TAG = "rescue-call";

export const handset: Handset = {
  callScreenStyle: Platform.OS === "android" ? "android" : "ios",
  startVibration() {
    Vibration.vibrate(RING_VIBRATION_PATTERN, true);
    return () => Vibration.cancel();
  },
  // Android rejects both calls without a current activity, when there is no screen to keep awake.
  keepScreenAwake() {
    void Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
    return () => void Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  },
};
