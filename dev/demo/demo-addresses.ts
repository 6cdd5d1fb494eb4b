import type { Transaction } from "@/db/database";
import { updateRecord } from "@/db/records";
import { writeSetting } from "@/db/settings";
import { type AddressValue, HOME_ADDRESS_SETTING } from "@/domain/address";

import { createSampleAddress } from "../geo/sample-address";

/** Houses on both banks, a town beyond the imported roads, and text without coordinates. */
const ADDRESSES_BY_NAME: Record<string, AddressValue> = {
  Maya: createSampleAddress(77, "Chestnut Street"),
  Theo: createSampleAddress(210, "Walnut Street"),
  Noor: createSampleAddress(48, "Elm Avenue"),
  Jules: { address: "Williamsport, Pennsylvania, United States", lat: 41.2412, lng: -77.0011 },
  Iris: { address: "Above the bakery on Mill Road", lat: null, lng: null },
};

export async function addDemoAddresses(
  transaction: Transaction,
  profileIdsByName: ReadonlyMap<string, string>,
): Promise<void> {
  await writeSetting(transaction, HOME_ADDRESS_SETTING, createSampleAddress(14, "Maple Street"));
  for (const [name, profileId] of profileIdsByName) {
    const address = ADDRESSES_BY_NAME[name];
    if (address) await updateRecord(transaction, "profiles", profileId, address);
  }
}
