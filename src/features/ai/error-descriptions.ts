import type { IconName } from "@/components/Icon";
import { AI_PROVIDERS, type AiProvider } from "@/domain/ai/settings";
import { AiError, type AiErrorReason } from "@/services/ai/ai-error";

interface ErrorDescription {
  icon: IconName;
  title: string;
  message: string;
  /** True when a retry cannot succeed until something changes in Settings. */
  requiresSettings?: boolean;
}

export const NO_KEY_DESCRIPTION: ErrorDescription = {
  icon: "key-outline",
  title: "Add your key in Settings",
  message: "AI features use your own OpenAI or Anthropic key. Everything else in Fondly works without one.",
  requiresSettings: true,
};

const UNKNOWN_ERROR_DESCRIPTION: ErrorDescription = {
  icon: "alert-circle-outline",
  title: "That didn't work",
  message: "Something went wrong on this device. Give it another try.",
};

export function describeAiError(error: Error, provider: AiProvider): ErrorDescription {
  if (!(error instanceof AiError)) return UNKNOWN_ERROR_DESCRIPTION;

  const { name } = AI_PROVIDERS[provider];
  const descriptions: Record<AiErrorReason, ErrorDescription> = {
    "no-key": NO_KEY_DESCRIPTION,
    "key-rejected": {
      icon: "key-outline",
      title: "Key rejected",
      message: `${name} didn't accept this key. Check that it's complete and still active, and that ${name} is available where you are.`,
      requiresSettings: true,
    },
    "out-of-credit": {
      icon: "wallet-outline",
      title: "Out of credit",
      message: `Your ${name} account has no credit left, or has reached its spending limit. Sort that out with ${name}, then try again.`,
    },
    "rate-limited": {
      icon: "hourglass-outline",
      title: "Try later",
      message: `${name} is getting too many requests right now. Give it a minute.`,
    },
    "model-unavailable": {
      icon: "hardware-chip-outline",
      title: "Try another model",
      message: `${name} can't do this with your current model. Choose a different one in Settings.`,
      requiresSettings: true,
    },
    offline: {
      icon: "cloud-offline-outline",
      title: "You're offline",
      message: `Fondly couldn't reach ${name}. Check your connection and try again.`,
    },
    timeout: {
      icon: "time-outline",
      title: "That took too long",
      message: `${name} didn't answer in time. Give it another try.`,
    },
    cancelled: { icon: "close-circle-outline", title: "Stopped", message: "The request was stopped." },
    refused: {
      icon: "hand-left-outline",
      title: `${name} said no`,
      message: "It chose not to answer this one. Nothing in your journal was changed.",
    },
    "malformed-reply": {
      icon: "help-circle-outline",
      title: "That reply was garbled",
      message: `${name} sent something Fondly couldn't read. Give it another try.`,
    },
  };
  return descriptions[error.reason];
}
