import { MissingSecretError } from "@/crypto/key-ring";
import { formatByteCount } from "@/domain/byte-format";
import { formatCount } from "@/domain/text-format";

import { ArchiveError, type ArchiveErrorReason } from "./archive-error";
import {
  MAX_ARCHIVE_BYTES,
  MAX_COMPRESSION_RATIO,
  MAX_ENTRY_COUNT,
  MAX_FILE_BYTES,
  MAX_JOURNAL_BYTES,
} from "./archive-limits";
import { ConcurrentChangeError } from "./concurrent-change-error";
import { InsufficientStorageError } from "./free-storage";

interface FailureDescription {
  title: string;
  message: string;
}

const USE_ORIGINAL = "Use the file just as Fondly exported it.";

const REFUSAL_DESCRIPTIONS: Record<ArchiveErrorReason, FailureDescription> = {
  foreign: {
    title: "That isn't a Fondly export",
    message: "Look for a ZIP file whose name starts with “Fondly”.",
  },
  truncated: {
    title: "That file is incomplete",
    message: "It may not have finished downloading or copying. Get it again from where you saved it.",
  },
  corrupt: { title: "That file is damaged", message: "Try another copy of it, or an earlier export." },
  "newer-version": {
    title: "That export is from a newer Fondly",
    message: "Update the app, then try again.",
  },
  "unsafe-path": {
    title: "That file isn't safe to open",
    message: `Something in it points outside the export. ${USE_ORIGINAL}`,
  },
  "password-protected": {
    title: "That file has a password",
    message: "Unzip it, then zip it again without one.",
  },
  "unsupported-compression": {
    title: "That file uses an unusual compression",
    message: "Unzip it, then zip it again with the standard settings.",
  },
  "multiple-journals": {
    title: "That file holds several exports",
    message: "Zip each one by itself, and restore them one at a time.",
  },
  "invalid-journal": {
    title: "The journal in that file can't be read",
    message: `Its journal.json is no longer valid JSON in UTF-8, perhaps after an edit. ${USE_ORIGINAL}`,
  },
  "invalid-record": {
    title: "An entry in that export isn't valid",
    message: `Its journal.json may have been edited. ${USE_ORIGINAL}`,
  },
  "missing-file": { title: "A photo or video is missing from that export", message: USE_ORIGINAL },
  "too-many-entries": {
    title: "That file holds too much",
    message: `Fondly reads up to ${formatCount(MAX_ENTRY_COUNT, "file")} in one export. ${USE_ORIGINAL}`,
  },
  "journal-too-large": {
    title: "The journal in that file is too large",
    message: `One export holds up to ${formatByteCount(MAX_JOURNAL_BYTES)} of text. ${USE_ORIGINAL}`,
  },
  "file-too-large": {
    title: "A photo or video in that file is too large",
    message: `Each can be up to ${formatByteCount(MAX_FILE_BYTES)}. ${USE_ORIGINAL}`,
  },
  "archive-too-large": {
    title: "That file is too large",
    message: `One export holds up to ${formatByteCount(MAX_ARCHIVE_BYTES)}. ${USE_ORIGINAL}`,
  },
  "excessive-compression": {
    title: "That file unpacks too large",
    message: `It would grow to over ${MAX_COMPRESSION_RATIO} times its size, which no export does. ${USE_ORIGINAL}`,
  },
};

export function describeFailure(error: Error): FailureDescription {
  if (error instanceof ArchiveError) {
    const { title, message } = REFUSAL_DESCRIPTIONS[error.reason];
    return {
      title,
      message: error.location ? `The problem is in “${error.location.slice(-80)}”. ${message}` : message,
    };
  }
  if (error instanceof InsufficientStorageError) {
    return {
      title: "Not enough storage",
      message: `Free up ${formatByteCount(error.missingByteCount)} on this device, then try again.`,
    };
  }
  if (error instanceof ConcurrentChangeError) {
    return {
      title: "A sync got in the way",
      message: "Another device changed the same photos just now. Try again.",
    };
  }
  if (error instanceof MissingSecretError) {
    return {
      title: "Your Vault needs its recovery code",
      message: "Open the Vault to sort that out, then try again.",
    };
  }
  return { title: "That didn't finish", message: "Check your free storage, then try again." };
}
