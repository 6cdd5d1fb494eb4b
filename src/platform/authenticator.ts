import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";

import type { AuthenticationResult, Authenticator } from "@/services/authenticator";
import { runSystemDialog } from "@/services/system-dialog";

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: "cancelled",
  system_cancel: "cancelled",
  app_cancel: "cancelled",
  lockout: "locked-out",
};

export const authenticator: Authenticator = {
  async getUnlockMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return "none";
    if (level === SecurityLevel.SECRET) return "passcode";
    if (Platform.OS === "android") return "biometrics";

    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "face-id" : "touch-id";
  },

  async authenticateOwner(promptMessage) {
    try {
      // The error "not_enrolled" cannot tell this: it means no passcode on Android, but no biometrics on iOS.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "no-passcode";

      const result = await runSystemDialog(() =>
        authenticateAsync({ promptMessage, requireConfirmation: false }),
      );
      return result.success ? "approved" : (RESULTS_BY_ERROR[result.error] ?? "failed");
    } catch {
      return "failed";
    }
  },
};
