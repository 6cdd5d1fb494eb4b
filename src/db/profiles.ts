import { getChangedFields } from "@/domain/changed-fields";
import { isSamePhoneNumber } from "@/domain/contact";
import type { Profile, ProfileFields } from "@/domain/profile";
import type { ProfileDetails } from "@/domain/profile-form";
import { mergeProfileDetails } from "@/domain/profile-merge";

import type { Reader, Transaction } from "./database";
import { restoreProfile } from "./deleted-profiles";
import { findRecord, insertRecord, saveRecord } from "./records";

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

/**
 * Merges `edited` with whatever a sync changed since the editor read `initial`. Saving is the newer action, so it
 * brings back a profile that was deleted or purged meanwhile.
 */
export async function saveProfileEdit(
  transaction: Transaction,
  initial: Profile,
  edited: ProfileDetails,
): Promise<void> {
  if (Object.keys(getChangedFields(initial, edited)).length === 0) return;

  await restoreProfile(transaction, initial.id);
  const stored = (await findRecord(transaction, "profiles", initial.id)) ?? initial;
  const merged = mergeProfileDetails({ initial, edited, stored });
  await saveRecord(transaction, "profiles", initial.id, { ...stored, ...merged });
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
