import { isSamePhoneNumber } from "@/domain/contact";
import type { Profile, ProfileFields } from "@/domain/profile";

import type { Reader, Transaction } from "./database";
import { insertRecord } from "./records";

export type NewProfile = Partial<ProfileFields> & { name: string };

const EMPTY_PROFILE: Omit<ProfileFields, "name" | "createdAt"> = {
  birthMonth: null,
  birthDay: null,
  birthYear: null,
  zodiac: null,
  statedAge: null,
  statedAgeDay: null,
  instagram: null,
  phone: null,
  email: null,
  address: null,
  lat: null,
  lng: null,
  whereWeMet: null,
  notes: "",
  coverMediaId: null,
  archived: false,
};

/** Returns the new profile's id. */
export function createProfile(transaction: Transaction, profile: NewProfile): Promise<string> {
  return insertRecord(transaction, "profiles", { ...EMPTY_PROFILE, createdAt: transaction.now, ...profile });
}

type ContactFields = Pick<ProfileFields, "instagram" | "phone">;

export interface DuplicateProfile {
  id: string;
  name: string;
  matchedField: keyof ContactFields;
}

/** Finds a profile other than `ownId` with the same Instagram handle or phone number. */
export async function findDuplicateProfile(
  reader: Reader,
  { instagram, phone }: ContactFields,
  ownId: string | null,
): Promise<DuplicateProfile | null> {
  const candidates = await reader.selectRows<ContactFields & Pick<Profile, "id" | "name">>(
    `SELECT id, name, instagram, phone FROM profiles
     WHERE deletedAt IS NULL AND id IS NOT ? AND (instagram = ? OR (? IS NOT NULL AND phone IS NOT NULL))`,
    [ownId, instagram, phone],
  );
  for (const { id, name, ...contact } of candidates) {
    if (instagram && contact.instagram === instagram) return { id, name, matchedField: "instagram" };
    if (phone && contact.phone && isSamePhoneNumber(contact.phone, phone))
      return { id, name, matchedField: "phone" };
  }
  return null;
}
