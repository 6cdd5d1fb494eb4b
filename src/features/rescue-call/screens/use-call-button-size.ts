import { useWindowDimensions } from "react-native";

const FULL_SIZE = 78;

/** Returns the diameter at which the keypad's four rows and the End button fit the window. */
export function useCallButtonSize(): number {
  return Math.min(FULL_SIZE, Math.round(useWindowDimensions().height / 9.6));
}
