import { cleanPastedText } from "../pasted-text";
import { redactAddresses, redactContacts } from "./contact-redaction";
import { createNameRedactor } from "./name-redaction";

export const MAX_SUMMARY_NOTE_COUNT = 8;
const MAX_EXCERPT_LENGTH = 300;

/** The journal's values that must not be sent, in addition to those that are recognized by their format. */
export interface PrivateTerms {
  names: string[];
  contacts: string[];
  addresses: string[];
}

function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join("")}…`
    : text;
}

/** Returns one line per note. A note is truncated after its redaction, because half of a name would not match. */
export function summarizeNotes(notes: string[], { names, contacts, addresses }: PrivateTerms): string {
  const redactNames = createNameRedactor(names.map(cleanPastedText));
  return notes
    .map((note) => cleanPastedText(note).replace(/\s+/g, " "))
    .map((note) => redactNames(redactAddresses(redactContacts(note, contacts), addresses)))
    .map((note) => `- ${truncateText(note)}`)
    .join("\n");
}
