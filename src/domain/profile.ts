import { z } from "zod";

import {
  createRequiredTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  timestampSchema,
} from "./fields";
import { ZODIAC_SIGNS } from "./zodiac";

export const profileNameSchema = createRequiredTextSchema(60, "Add a name.");

export const profileFieldsSchema = z.object({
  name: profileNameSchema,
  birthMonth: z.int().min(1).max(12).nullable(),
  birthDay: z.int().min(1).max(31).nullable(),
  birthYear: z.int().nullable(),
  /** Derived from the birthday when there is one, otherwise chosen by the user. */
  zodiac: z.enum(ZODIAC_SIGNS).nullable(),
  /** An age given without a birth year, and the day on which it was given. */
  statedAge: z.int().nullable(),
  statedAgeDay: z.iso.date().nullable(),
  instagram: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  whereWeMet: z.string().nullable(),
  notes: notesSchema,
  coverMediaId: idSchema.nullable(),
  archived: z.boolean(),
  createdAt: timestampSchema,
});

export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Profile = ProfileFields & { id: string };
