import { z } from "zod";

import { type BirthdayInput, createBirthdayInput, createBirthdaySchema } from "./birthday-form";
import { isPhoneNumber } from "./contact";
import { notesSchema } from "./fields";
import { parseInstagramHandle } from "./instagram";
import type { LocalDay } from "./local-time";
import { cleanPastedText } from "./pasted-text";
import { type ProfileFields, profileNameSchema } from "./profile";

export interface ProfileFormValues {
  name: string;
  whereWeMet: string;
  birthday: BirthdayInput;
  instagram: string;
  phone: string;
  email: string;
  location: { address: string; lat: number | null; lng: number | null };
  notes: string;
}

/** The fields that the editor sets. */
export type ProfileDetails = Omit<ProfileFields, "coverMediaId" | "archived" | "createdAt">;

const MAX_EMAIL_LENGTH = 254;

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength, `Keep it to ${maxLength} characters.`)
    .transform((text) => text || null);
}

const instagramSchema = z
  .string()
  .overwrite(cleanPastedText)
  .refine(
    (text) => text === "" || parseInstagramHandle(text) !== null,
    "Enter a handle like @name, or paste a link to their profile.",
  )
  .transform(parseInstagramHandle);

const phoneSchema = z
  .string()
  .overwrite((text) => cleanPastedText(text).replace(/^tel:/i, ""))
  .refine(
    (text) => text === "" || isPhoneNumber(text),
    "Enter a phone number in digits, like +1 555 010 0123.",
  )
  .transform((text) => text || null);

const emailSchema = z
  .string()
  .overwrite((text) => cleanPastedText(text).replace(/^mailto:|^[^<]*<|>$/gi, ""))
  .refine(
    (text) =>
      text === "" || (text.length <= MAX_EMAIL_LENGTH && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text)),
    "Enter an email address like name@example.com.",
  )
  .transform((text) => text || null);

export function createProfileFormSchema(
  today: LocalDay,
  storedProfile: ProfileFields | null,
): z.ZodType<ProfileDetails, ProfileFormValues> {
  return z
    .object({
      name: profileNameSchema,
      whereWeMet: createOptionalTextSchema(120),
      birthday: createBirthdaySchema(today, storedProfile),
      instagram: instagramSchema,
      phone: phoneSchema,
      email: emailSchema,
      location: z.object({
        address: createOptionalTextSchema(300),
        lat: z.number().nullable(),
        lng: z.number().nullable(),
      }),
      notes: notesSchema,
    })
    .transform(({ birthday, location, ...details }) => ({ ...details, ...birthday, ...location }));
}

export function createProfileFormValues(profile: ProfileFields | null, today: LocalDay): ProfileFormValues {
  return {
    name: profile?.name ?? "",
    whereWeMet: profile?.whereWeMet ?? "",
    birthday: createBirthdayInput(profile, today),
    instagram: profile?.instagram ?? "",
    phone: profile?.phone ?? "",
    email: profile?.email ?? "",
    location: { address: profile?.address ?? "", lat: profile?.lat ?? null, lng: profile?.lng ?? null },
    notes: profile?.notes ?? "",
  };
}
