// A note can be long, so each repetition below is bounded, or starts only at the beginning of a word.
import { replacePhrases } from "./replace-phrases";

const CONTACT_PLACEHOLDER = "[contact]";
const ADDRESS_PLACEHOLDER = "[address]";

const LINK = /\b(?:[a-z]{2,12}:\/\/|www\.)\S+/gi;
const SPELLED_EMAIL =
  /[^\s]{1,64}(?: at | ?[([]at[)\]] ?| @ )[\w-]{1,63}(?:(?: dot | ?[([]dot[)\]] ?)[a-z]{2,24}|\.(?:com|net|org|edu|co|io|de|fr|uk)\b){1,3}/gi;
const TOKEN = /[^\s,;()<>"“”、。]+/g;
// An email address, a handle, or a domain without its scheme.
const CONTACT_TOKEN = /@[\p{L}\d_.]|[\p{L}\d]_|_[\p{L}\d]|[\p{L}\d]\.(?:\p{Ll}{2}|COM|NET|ORG)/u;
const LABELED_HANDLE =
  /\b((?:ig|insta|instagram|snap|snapchat|tiktok|telegram|discord|twitter|venmo|wechat|handle|username)(?: ?[:=] ?| is | - ))[\p{L}\d#-]+/giu;
const PHONE_NUMBER = /\+?\(?\p{Nd}(?:[ ()./\p{Pd}]{0,3}\p{Nd}){6,}/gu;

/** Removes links, email addresses, handles and phone numbers. `knownContacts` go even where they look like words. */
export function redactContacts(text: string, knownContacts: string[]): string {
  const textWithoutPatterns = text
    .replace(LINK, CONTACT_PLACEHOLDER)
    .replace(SPELLED_EMAIL, CONTACT_PLACEHOLDER)
    .replace(TOKEN, (token) =>
      CONTACT_TOKEN.test(token) ? CONTACT_PLACEHOLDER + (/[.!?]$/.exec(token)?.[0] ?? "") : token,
    )
    .replace(PHONE_NUMBER, CONTACT_PLACEHOLDER)
    .replace(LABELED_HANDLE, `$1${CONTACT_PLACEHOLDER}`);
  return replacePhrases(textWithoutPatterns, knownContacts, CONTACT_PLACEHOLDER);
}

const HOUSE_NUMBER = "\\d{1,5}[a-zA-Z]?(?:[-/]\\d{1,4})?";
// The excluded words keep "3 hours on the road" from reading as an address.
const STREET_NAME_WORD = "(?!(?:a|the|of|on|at|about|and|for) )[\\p{L}\\d'’.-]{1,30}";
const CAPITALIZED_WORD = "(?:\\p{Lu}[\\p{L}'’-]{0,30}|[NSEW]\\.|\\d{1,3}(?:st|nd|rd|th))";
const STREET_TYPE = "street|st|avenue|ave|road|rd|boulevard|blvd|lane|ln|dr|ct|pl|hwy|pkwy";
// Ordinary words too ("a 20 minute drive"), so they count only when capitalized.
const CAPITALIZED_STREET_TYPE =
  "Street|St|Avenue|Ave|Road|Rd|Boulevard|Blvd|Lane|Drive|Court|Place|Way|Terrace|Circle|Close|Crescent|Highway|Parkway";
const LEADING_STREET_TYPE =
  "[Rr]ue|[Aa]venue|[Bb]oulevard|[Cc]alle|[Aa]venida|[Rr]ua|Via|Viale|[Pp]iazza|[Uu]l\\.|[Уу]л\\.|[Уу]лиц[аеыу]|[Пп]роспекте?";
const PARTICLE = "(?:de|du|des|la|le|del|dei|della|da|do|das|dos) |[dl]['’]";
const STREET_SUFFIX =
  "straße|strasse|str\\.|gasse|allee|platz|weg|straat|gracht|laan|gatan|vägen|gade|vej|katu";

function createWordPattern(source: string, flags = ""): RegExp {
  return new RegExp(`(?<![\\p{Lu}\\p{Ll}\\d])(?:${source})(?![\\p{Lu}\\p{Ll}\\d])`, `gu${flags}`);
}

const ADDRESS_PATTERNS = [
  // "12 rue de Rivoli", "Calle Mayor 5"
  createWordPattern(
    `(?:${HOUSE_NUMBER},? )?(?<!\\p{Lu}\\p{Ll}{1,30} (?=Avenue|Boulevard))(?:${LEADING_STREET_TYPE}) (?:${PARTICLE}){0,2}${CAPITALIZED_WORD}(?: ${CAPITALIZED_WORD}){0,2}(?:,? ${HOUSE_NUMBER})?`,
  ),
  // "48 Ocean Drive", "Elm Street"
  createWordPattern(`(?:${HOUSE_NUMBER},? )?(?:${CAPITALIZED_WORD} ){1,3}(?:${CAPITALIZED_STREET_TYPE})`),
  // "48 elm st"
  createWordPattern(`${HOUSE_NUMBER},? (?:${STREET_NAME_WORD} ){1,3}(?:${STREET_TYPE})`, "i"),
  // "Hauptstraße 5", "Berliner Str. 12"
  createWordPattern(`\\p{L}[\\p{L}-]{1,30} ?(?:${STREET_SUFFIX}) ?${HOUSE_NUMBER}`, "i"),
  createWordPattern(`(?:apt|apartment|unit|suite|flat|p\\.?o\\.? box)\\.? ?#?${HOUSE_NUMBER}`, "i"),
  // Postal codes of the United States, the United Kingdom and Canada.
  createWordPattern(
    "(?:[A-Z]{2} )?\\d{5}(?:-\\d{4})?|[A-Z]{1,2}\\d[A-Z\\d]? \\d[A-Z]{2}|[A-Z]\\d[A-Z] ?\\d[A-Z]\\d",
  ),
  // "南京路100号", "神南1丁目2-3", "테헤란로 152"
  /\p{Script=Han}{1,12}\d{1,4}(?:丁目|番地?|号|號)[\d番号-]{0,12}|\p{Script=Hangul}{2,8}[로길] ?\d{1,4}/gu,
];

/** Removes each comma-separated part of `knownAddresses`, and text in a common address format. */
export function redactAddresses(text: string, knownAddresses: string[]): string {
  const parts = knownAddresses.flatMap((address) => address.split(/[,\n]/)).map((part) => part.trim());
  const partsWithoutNumbers = parts.map((part) => part.replace(/^\d\S* | \d\S*$/g, ""));
  return replacePhrases(
    ADDRESS_PATTERNS.reduce((result, pattern) => result.replace(pattern, ADDRESS_PLACEHOLDER), text),
    // A two-letter part is a state, such as "IN" or "OR".
    [...parts, ...partsWithoutNumbers].filter((part) => part.length > 2),
    ADDRESS_PLACEHOLDER,
  ).replace(/(?:\b\d{1,5}[a-zA-Z]? )?\[address\](?:,? \[address\])*/g, ADDRESS_PLACEHOLDER);
}
