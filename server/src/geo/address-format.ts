import { normalizeAddressText } from "@fondly/api-contract";

export interface HouseNumber {
  /** As written: "12 A", "212-05". */
  label: string;
  /** The form that is compared: "12a", "212 5". */
  key: string;
  /** The leading integer. */
  value: number;
}

/** Separates the numbers of a building that has several. */
export const HOUSE_NUMBER_SEPARATOR = /[;,]/;

const NUMBER_FIRST_COUNTRY_CODES = new Set(
  "AE AU BD CA DZ FR GB GG GH HK IE IM IN JE JM KE LK LU MA MC MT MY NG NZ PH PK PR SA SG TH TN US VN ZA".split(
    " ",
  ),
);

/** Returns null when `label` does not start with an integer of at most six digits. */
export function parseHouseNumber(label: string): HouseNumber | null {
  const key = normalizeAddressText(label)
    .replace(/\b0+(?=\d)/g, "")
    .replace(/ (?=\D)/g, "");
  return /^\d{1,6}(?!\d)/.test(key) ? { label: label.trim(), key, value: parseInt(key, 10) } : null;
}

/** Orders the house number and street name by the convention of the street's country. */
export function formatStreetLine(numberLabel: string, street: { name: string; countryCode: string }): string {
  return NUMBER_FIRST_COUNTRY_CODES.has(street.countryCode)
    ? `${numberLabel} ${street.name}`.trim()
    : `${street.name} ${numberLabel}`.trim();
}

/** Joins the distinct, non-empty `parts` with commas. */
export function joinAddressParts(parts: string[]): string {
  return [...new Set(parts.filter(Boolean))].join(", ");
}

/** Returns the normalized words of `text`. */
export function splitWords(text: string): string[] {
  return normalizeAddressText(text).split(" ").filter(Boolean);
}
