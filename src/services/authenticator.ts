/** The strongest method that is set up. "biometrics" is Android's, which does not say which sensor is enrolled. */
export type UnlockMethod = "face-id" | "touch-id" | "biometrics" | "passcode" | "none";

export type AuthenticationResult = "approved" | "cancelled" | "locked-out" | "no-passcode" | "failed";

/** The device's own check of its owner. */
export interface Authenticator {
  getUnlockMethod(): Promise<UnlockMethod>;
  /** Shows the biometric prompt, which falls back to the device passcode. Never rejects. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
}
