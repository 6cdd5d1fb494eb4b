import type { Database } from "@/db/database";
import { writeSetting } from "@/db/settings";
import { type AddressValue, HOME_ADDRESS_SETTING } from "@/domain/address";

export const MAPLE_STREET = { address: "14 Maple Street, Alderbrook, 17799", lat: 41.26457, lng: -77.78201 };
export const ELM_AVENUE = { address: "48 Elm Avenue, Alderbrook, 17799", lat: 41.24703, lng: -77.76172 };
export const CHESTNUT_STREET = {
  address: "77 Chestnut Street, Alderbrook, 17799",
  lat: 41.24263,
  lng: -77.73159,
};
export const UNLOCATED_ADDRESS = { address: "Above the bakery", lat: null, lng: null };

export function setHomeAddress(database: Database, home: AddressValue = MAPLE_STREET) {
  return database.runTransaction((transaction) => writeSetting(transaction, HOME_ADDRESS_SETTING, home));
}
