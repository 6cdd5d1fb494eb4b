import type { Handset } from "@/services/handset";

export interface FakeHandset extends Handset {
  isVibrating: boolean;
  isScreenKeptAwake: boolean;
}

export function createFakeHandset(): FakeHandset {
  const handset: FakeHandset = {
    callScreenStyle: "ios",
    isVibrating: false,
    isScreenKeptAwake: false,
    startVibration() {
      handset.isVibrating = true;
      return () => void (handset.isVibrating = false);
    },
    keepScreenAwake() {
      handset.isScreenKeptAwake = true;
      return () => void (handset.isScreenKeptAwake = false);
    },
  };
  return handset;
}
