import type { ErrorCode } from "@fondly/api-contract";

import { ApiError, NetworkError } from "@/services/api-errors";
import { PasskeyError, type PasskeyErrorReason } from "@/services/passkeys";

interface ErrorDescription {
  title: string;
  message: string;
}

export const PASSKEY_ERROR_DESCRIPTIONS: Record<PasskeyErrorReason, ErrorDescription> = {
  // iOS also reports a cancellation when the device has no passkey to offer.
  cancelled: {
    title: "No passkey was used",
    message: "The passkey prompt was closed, so nothing changed. Try again when you're ready.",
  },
  "not-supported": {
    title: "This device can't use passkeys",
    message: "A system update may add them. Your journal still works here without an account.",
  },
  "no-provider": {
    title: "There's nowhere to keep a passkey",
    message: "Set a screen lock and turn on a password manager in your device's settings, then try again.",
  },
  "no-passkey": {
    title: "No Fondly passkey on this device",
    message: "Check that it uses the same password manager as your other device, or use your recovery code.",
  },
  timeout: {
    title: "That took too long",
    message: "The passkey prompt ran out of time. Give it another try.",
  },
  misconfigured: {
    title: "Passkeys aren't working in this version",
    message: "That's on us. Update Fondly and try again.",
  },
  failed: {
    title: "The passkey didn't work",
    message: "Check that your screen lock and password manager are on, then try again.",
  },
};

const API_ERROR_DESCRIPTIONS: Record<string, ErrorDescription> = {
  account_exists: {
    title: "You already have an account",
    message: "This recovery code belongs to it. Sign in to pick up where you left off.",
  },
  unknown_passkey: {
    title: "That passkey no longer works",
    message:
      "It was replaced, or its account was deleted. Choose another passkey, or use your recovery code.",
  },
  invalid_challenge: PASSKEY_ERROR_DESCRIPTIONS.timeout,
  invalid_credential: {
    title: "We couldn't check that passkey",
    message: "Try again. If it keeps happening, update Fondly.",
  },
  unauthorized: { title: "You were signed out", message: "Go back and sign in again, then try once more." },
  rate_limited: { title: "Too many tries", message: "Wait a minute, then try again." },
} satisfies Partial<Record<ErrorCode, ErrorDescription>>;

const SERVER_ERROR_DESCRIPTION: ErrorDescription = {
  title: "Fondly is having trouble",
  message: "Your journal is safe on this device. Try again in a little while.",
};

export function describeAccountError(error: unknown): ErrorDescription {
  if (error instanceof PasskeyError) return PASSKEY_ERROR_DESCRIPTIONS[error.reason];
  if (error instanceof ApiError) return API_ERROR_DESCRIPTIONS[error.code ?? ""] ?? SERVER_ERROR_DESCRIPTION;
  if (error instanceof NetworkError) {
    return { title: "Offline", message: "Fondly can't be reached. Check your connection and try again." };
  }
  return {
    title: "Something went wrong",
    message: "Check your connection and free storage, then try again.",
  };
}
