type CallScreenStyle = "ios" | "android";

/** The parts of a phone that a Rescue Call imitates or uses. */
export interface Handset {
  callScreenStyle: CallScreenStyle;
  /** Vibrates like an incoming call. Returns the function that stops it. */
  startVibration(): () => void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
}
