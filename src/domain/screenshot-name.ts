import { profileNameSchema } from "./profile";
import { normalizeSearchText } from "./search";

/** Pronouns follow the name as lower-case words joined by slashes, in every language. */
const PRONOUNS_PATTERN = /(?:^|\s)\(?\p{Ll}{1,8}(?: ?\/ ?\p{Ll}{1,8})+\)?\s*$/u;
/** Starts a tagline: "Maya | Ceramics". */
const TAGLINE_SEPARATOR_PATTERN = /[|•]|\s[-–—·]\s/;
const NON_NAME_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{Nd}'’.·・-]+|\p{Variation_Selector}/gu;
/** A link, mention or list: the first line of a bio, which moves up when the profile has no name. */
const BIO_PATTERN = /[@#]\w|https?:|www\.|\.\w{2,4}\/|,.*,/;
const MAX_NAME_WORD_COUNT = 6;

function startsInLowerCase(word: string): boolean {
  return /^\p{Ll}/u.test(word);
}

/** A long name has a few lower-case particles ("de los"), while a sentence is mostly lower case. */
function isSentence(words: string[]): boolean {
  const lowerCaseCount = words.filter(startsInLowerCase).length;
  return words.length > MAX_NAME_WORD_COUNT || (words.length > 3 && lowerCaseCount > words.length / 2);
}

/** Returns the name in a display-name line without pronouns, tagline and symbols, or null when it holds none. */
export function cleanDisplayName(text: string): string | null {
  const [namePart = ""] = text
    .normalize("NFKC")
    .split(TAGLINE_SEPARATOR_PATTERN)
    .filter((part) => /\p{L}/u.test(part));
  if (BIO_PATTERN.test(namePart)) return null;

  const words = namePart
    .replace(PRONOUNS_PATTERN, "")
    .split(NON_NAME_CHARACTERS_PATTERN)
    .filter((word) => /\p{L}/u.test(word));
  if (isSentence(words)) return null;
  return profileNameSchema.safeParse(words.join(" ")).data ?? null;
}

interface NameContext {
  handle: string | null;
  allowsSingleWord: boolean;
}

/** Distinguishes a name from the first line of a bio, which takes its position when the profile has no name. */
export function isLikelyName(text: string, { handle, allowsSingleWord }: NameContext): boolean {
  const words = cleanDisplayName(text)?.split(" ") ?? [];
  const isInHandle = words.some((word) => word.length >= 3 && handle?.includes(normalizeSearchText(word)));
  if (isInHandle || PRONOUNS_PATTERN.test(text)) return true;
  if (words.length < 2) return allowsSingleWord;
  return !/[,\p{Nd}]/u.test(text) && !startsInLowerCase(words.at(-1) ?? "");
}
