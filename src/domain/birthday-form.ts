import { z } from "zod";

import { calculateAge, countDaysInMonth, countFullYears } from "./birthday";
import { formatMonth } from "./date-format";
import type { LocalDay } from "./local-time";
import { cleanPastedText } from "./pasted-text";
import type { ProfileFields } from "./profile";
import { getZodiacSign, ZODIAC_SIGNS } from "./zodiac";

const MIN_AGE = 18;
const MAX_AGE = 120;

const inputSchema = z.object({
  month: z.int().nullable(),
  day: z.string().overwrite(cleanPastedText),
  year: z.string().overwrite(cleanPastedText),
  zodiac: z.enum(ZODIAC_SIGNS).nullable(),
  age: z.string().overwrite(cleanPastedText),
});

export type BirthdayInput = z.infer<typeof inputSchema>;
type BirthFields = Pick<ProfileFields, "birthMonth" | "birthDay" | "birthYear" | "zodiac">;
type AgeFields = Pick<ProfileFields, "statedAge" | "statedAgeDay">;
type InputError = { field: keyof BirthdayInput; message: string };

const NO_STATED_AGE: AgeFields = { statedAge: null, statedAgeDay: null };

function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function listPossibleYears(yearText: string): number[] {
  if (/^\d{2}$/.test(yearText)) return [1900 + Number(yearText), 2000 + Number(yearText)];
  return /^\d{4}$/.test(yearText) ? [Number(yearText)] : [];
}

function isAllowedAge(age: number): boolean {
  return age >= MIN_AGE && age <= MAX_AGE;
}

function parseBirthFields(input: BirthdayInput, today: LocalDay): BirthFields | InputError {
  const { month } = input;
  if (month === null && input.day === "" && input.year === "") {
    return { birthMonth: null, birthDay: null, birthYear: null, zodiac: input.zodiac };
  }
  if (month === null)
    return { field: "month", message: "Choose a month and a day, or just enter their age below." };

  const day = parseWholeNumber(input.day);
  const dayCount = countDaysInMonth(month, null);
  if (!(day >= 1 && day <= dayCount)) {
    return { field: "day", message: `Enter a day in ${formatMonth(month)}, from 1 to ${dayCount}.` };
  }

  const fields = { birthMonth: month, birthDay: day, birthYear: null, zodiac: getZodiacSign({ month, day }) };
  if (input.year === "") return fields;

  const [year, otherYear] = listPossibleYears(input.year).filter((year) =>
    isAllowedAge(countFullYears({ year, month, day }, today)),
  );
  if (year === undefined)
    return { field: "year", message: `Check the year: their age must be ${MIN_AGE} to ${MAX_AGE}.` };
  if (otherYear !== undefined)
    return { field: "year", message: `Is that ${year} or ${otherYear}? Use all four digits.` };
  if (day > countDaysInMonth(month, year)) return { field: "year", message: `${year} had no February 29.` };
  return { ...fields, birthYear: year };
}

function parseAgeFields(
  ageText: string,
  today: LocalDay,
  storedProfile: ProfileFields | null,
): AgeFields | InputError {
  if (ageText === "") return NO_STATED_AGE;

  const age = parseWholeNumber(ageText);
  if (!isAllowedAge(age)) return { field: "age", message: `Enter an age from ${MIN_AGE} to ${MAX_AGE}.` };

  // Saving the form must not restart the year of an age that the user left as it was.
  if (storedProfile?.statedAgeDay && age === calculateAge(storedProfile, today)) {
    return { statedAge: storedProfile.statedAge, statedAgeDay: storedProfile.statedAgeDay };
  }
  return { statedAge: age, statedAgeDay: today };
}

/** Turns the birthday, sign and age as typed into stored fields. A birthday overrides the sign, and its year the age. */
export function createBirthdaySchema(
  today: LocalDay,
  storedProfile: ProfileFields | null,
): z.ZodType<BirthFields & AgeFields, BirthdayInput> {
  return inputSchema.transform((input, context) => {
    function reportError({ field, message }: InputError): never {
      context.addIssue({ code: "custom", path: [field], message });
      return z.NEVER;
    }

    const birthFields = parseBirthFields(input, today);
    if ("message" in birthFields) return reportError(birthFields);

    const ageFields =
      birthFields.birthYear === null ? parseAgeFields(input.age, today, storedProfile) : NO_STATED_AGE;
    return "message" in ageFields ? reportError(ageFields) : { ...birthFields, ...ageFields };
  });
}

export function createBirthdayInput(profile: ProfileFields | null, today: LocalDay): BirthdayInput {
  return {
    month: profile?.birthMonth ?? null,
    day: String(profile?.birthDay ?? ""),
    year: String(profile?.birthYear ?? ""),
    zodiac: profile?.birthMonth === null ? profile.zodiac : null,
    age: profile?.birthYear === null ? String(calculateAge(profile, today) ?? "") : "",
  };
}
