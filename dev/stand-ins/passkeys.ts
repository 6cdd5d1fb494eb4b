import type { Passkeys } from "@/services/passkeys";

import { addPreviewAction, addPreviewOption } from "../controls/control-panel";
import { createSoftwarePasskeys } from "../passkeys/software-passkeys";

const STORAGE_KEY = "preview-passkeys";

export function createBrowserPasskeys(): Passkeys {
  const prfSupport = addPreviewOption("Passkey PRF", ["full", "sign-in-only", "none"]);
  const outcome = addPreviewOption("Passkey prompt", [
    "approved",
    "cancelled",
    "not-supported",
    "no-provider",
    "timeout",
    "misconfigured",
    "failed",
  ]);

  const readCredentialsJson = (): string => localStorage.getItem(STORAGE_KEY) ?? "[]";
  addPreviewAction("Forget passkeys", () => localStorage.removeItem(STORAGE_KEY));
  // Stands in for a password manager's sync between two devices.
  addPreviewAction("Copy or paste passkeys", () => {
    const json = prompt(
      "Copy this to another browser profile, or paste its passkeys.",
      readCredentialsJson(),
    );
    if (json) localStorage.setItem(STORAGE_KEY, json);
  });

  return createSoftwarePasskeys({
    get credentials() {
      return JSON.parse(readCredentialsJson());
    },
    set credentials(credentials) {
      localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
    },
    get prfSupport() {
      return prfSupport.getValue();
    },
    get errorReason() {
      const choice = outcome.getValue();
      return choice === "approved" ? null : choice;
    },
  });
}
