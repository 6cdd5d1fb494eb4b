import type { AuthenticationResult, UnlockMethod } from "@/services/authenticator";
import { runSystemDialog } from "@/services/system-dialog";

/** Answers every prompt with `result`. `promptMessages` lists the prompts that were shown. */
export function createFakeAuthenticator() {
  const authenticator = {
    unlockMethod: "face-id" as UnlockMethod,
    result: "approved" as AuthenticationResult | Promise<AuthenticationResult>,
    promptMessages: [] as string[],
    getUnlockMethod: async (): Promise<UnlockMethod> => authenticator.unlockMethod,
    async authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
      if (authenticator.unlockMethod === "none") return "no-passcode";
      authenticator.promptMessages.push(promptMessage);
      return runSystemDialog(async () => authenticator.result);
    },
    /** Keeps prompts open until the returned function is called with their result. */
    deferResult() {
      let resolveResult: (result: AuthenticationResult) => void;
      authenticator.result = new Promise((resolve) => (resolveResult = resolve));
      return (result: AuthenticationResult) => resolveResult(result);
    },
  };
  return authenticator;
}
