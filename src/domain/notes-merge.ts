import { MAX_NOTES_LENGTH } from "./fields";
import { InputError } from "./input-error";
import { formatCount } from "./text-format";

export interface Versions<Value> {
  /** As the editor first read it. */
  initial: Value;
  edited: Value;
  /** As stored now, after any sync that ran while the editor was open. */
  stored: Value;
}

/** When both sides changed the notes, what the other device wrote is appended. Throws if that does not fit. */
export function mergeNotes({ initial, edited, stored }: Versions<string>): string {
  if (edited === initial) return stored;
  const storedAddition = (stored.startsWith(initial) ? stored.slice(initial.length) : stored).trim();
  if (edited.includes(storedAddition)) return edited;

  const mergedNotes = `${edited}\n\n${storedAddition}`.trim();
  if (mergedNotes.length <= MAX_NOTES_LENGTH) return mergedNotes;
  const excess = formatCount(mergedNotes.length - MAX_NOTES_LENGTH, "character");
  throw new InputError(
    `mergedNotes.length ${mergedNotes.length} exceeds MAX_NOTES_LENGTH (${MAX_NOTES_LENGTH})`,
    `These notes also changed on another device. Remove ${excess} here so that both fit.`,
  );
}
