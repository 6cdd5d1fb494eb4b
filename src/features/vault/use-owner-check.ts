import { showToast } from "@/components/ToastHost";
import { UNLOCK_FAILURE_MESSAGES } from "@/features/app-lock/unlock-text";
import { useServices } from "@/services/services-context";

/** Returns a function that runs the Vault's authentication for one action, and explains a refusal in a toast. */
export function useOwnerCheck(): (promptMessage: string) => Promise<boolean> {
  const { authenticator } = useServices();

  return async function confirmOwner(promptMessage) {
    const result = await authenticator.authenticateOwner(promptMessage);
    if (result === "approved") return true;

    const message =
      result === "no-passcode"
        ? "Set a passcode in your device settings first, so that only you can do this."
        : UNLOCK_FAILURE_MESSAGES[result];
    if (message) showToast({ message });
    return false;
  };
}
