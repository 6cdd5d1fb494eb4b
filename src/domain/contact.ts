const EXTENSION_PATTERN = /\s*(?:x|ext\.?)\s*\d+$/i;
const PHONE_PATTERN = /^\(?\+?[\d\s()./\p{Pd}]+$/u;
const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 17;

/** The shortest ending that identifies a number whether or not it has a country code. */
const MIN_COMPARED_DIGIT_COUNT = 7;

/** Returns what to dial. The "(0)" in "+44 (0)20 …" is not dialled. */
function getDialString(phone: string): string {
  return phone
    .replace(EXTENSION_PATTERN, "")
    .replace(/(\d\s*)\(0\)/, "$1")
    .replace(/[^\d+]/g, "");
}

export function isPhoneNumber(text: string): boolean {
  const digitCount = getDialString(text).replace("+", "").length;
  return (
    PHONE_PATTERN.test(text.replace(EXTENSION_PATTERN, "")) &&
    digitCount >= MIN_DIGIT_COUNT &&
    digitCount <= MAX_DIGIT_COUNT
  );
}

/** Ignores punctuation, and a country code or trunk prefix that only one of the numbers has. */
export function isSamePhoneNumber(firstPhone: string, secondPhone: string): boolean {
  const firstDigits = getDialString(firstPhone).replace(/^[+0]+/, "");
  const secondDigits = getDialString(secondPhone).replace(/^[+0]+/, "");
  if (Math.min(firstDigits.length, secondDigits.length) < MIN_COMPARED_DIGIT_COUNT)
    return firstDigits === secondDigits;
  return firstDigits.endsWith(secondDigits) || secondDigits.endsWith(firstDigits);
}

export function createPhoneUrl(scheme: "tel" | "sms", phone: string): string {
  return `${scheme}:${getDialString(phone)}`;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}

export function createInstagramUrl(handle: string): string {
  return `https://www.instagram.com/${encodeURIComponent(handle)}/`;
}
