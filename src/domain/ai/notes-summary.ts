import { cleanPastedText } from "../pasted-text";
import { redactAddresses, redactContacts } from "./contact-redaction";
import { createNameRedactor } from "./name-redaction";

export const MAX_SUMMARY_NOTE_COUNT = 8;
const MAX_EXCERPT_LENGTH = 300;
const MAX_SCANNED_LENGTH = 1000;
/** Longer than a name or a street address. */
const CUT_MARGIN_LENGTH = 120;

/** The journal's values that must not be sent, in addition to those that are recognized by their format. */
export interface PrivateTerms {
  names: string[];
  contacts: string[];
  addresses: string[];
}

/** Half of a name or number would not match, so the text beside the first cut is never part of the result. */
function createExcerpt(note: string, redactText: (text: string) => string): string {
  const text = cleanPastedText(note).replace(/\s+/g, " ");
  const characters = [...redactText(text.slice(0, MAX_SCANNED_LENGTH))];
  const safeCharacters =
    text.length > MAX_SCANNED_LENGTH ? characters.slice(0, -CUT_MARGIN_LENGTH) : characters;
  const excerpt = safeCharacters.slice(0, MAX_EXCERPT_LENGTH);
  return excerpt.join("") + (excerpt.length < characters.length ? "…" : "");
}

/** Returns one redacted line per note. */
export function summarizeNotes(notes: string[], { names, contacts, addresses }: PrivateTerms): string {
  const redactNames = createNameRedactor(names.map(cleanPastedText));
  const redactText = (text: string): string =>
    redactNames(redactAddresses(redactContacts(text, contacts), addresses));
  return notes.map((note) => `- ${createExcerpt(note, redactText)}`).join("\n");
}
