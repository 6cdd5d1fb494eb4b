import type { ProfileFields } from "@/domain/profile";

import type { Transaction } from "./database";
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
