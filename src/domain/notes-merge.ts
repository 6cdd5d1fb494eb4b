import { MAX_NOTES_LENGTH } from "./fields";

export interface Versions<Value> {
  /** As the editor first read it. */
  initial: Value;
  edited: Value;
  /** As stored now, after any sync that ran while the editor was open. */
  stored: Value;
}

/** When both sides changed the notes, what the other device wrote is appended, up to MAX_NOTES_LENGTH. */
export function mergeNotes({ initial, edited, stored }: Versions<string>): string {
  if (edited === initial) return stored;
  const storedAddition = (stored.startsWith(initial) ? stored.slice(initial.length) : stored).trim();
  if (edited.includes(storedAddition)) return edited;
  return `${edited}\n\n${storedAddition}`.trim().slice(0, MAX_NOTES_LENGTH);
}
