import type { View } from "react-native";

export interface ViewCapture {
  /** Writes `view` to `targetUri` as a PNG of exactly `pixelSize`. */
  writePng(view: View, pixelSize: { width: number; height: number }, targetUri: string): Promise<void>;
}
