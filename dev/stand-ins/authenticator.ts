import type { AuthenticationResult, Authenticator } from "@/services/authenticator";
import { runSystemDialog } from "@/services/system-dialog";

import { addPreviewOption } from "../controls/control-panel";

/** Answers each prompt with the panel's choice. "pending" keeps the prompt open until another choice is made. */
export function createPreviewAuthenticator(): Authenticator {
  const method = addPreviewOption("Device lock", ["face-id", "touch-id", "biometrics", "passcode", "none"]);
  const answer = addPreviewOption("Unlock prompt", [
    "approved",
    "cancelled",
    "locked-out",
    "failed",
    "pending",
  ]);

  function waitForAnswer(): Promise<AuthenticationResult> {
    return new Promise((resolve) => {
      const unsubscribe = answer.subscribe(resolveUnlessPending);
      resolveUnlessPending(answer.getValue());

      function resolveUnlessPending(choice: AuthenticationResult | "pending"): void {
        if (choice === "pending") return;
        unsubscribe();
        resolve(choice);
      }
    });
  }

  return {
    getUnlockMethod: async () => method.getValue(),
    authenticateOwner: async () =>
      method.getValue() === "none" ? "no-passcode" : runSystemDialog(waitForAnswer),
  };
}
