import type { Transaction } from "@/db/database";
import { insertRecord } from "@/db/records";

import type { DemoDate } from "./demo-people";
import { getDemoTime } from "./demo-time";

// PENDING
export async function addDemoDates(
  transaction: Transaction,
  dates: (DemoDate & { profileId: string })[],
): Promise<void> {
  for (const { profileId, day, hour, place, rating = null, notes = "", status = "done" } of dates) {
    const { timestamp, utcOffsetMinutes } = getDemoTime(transaction.now, day, hour);
    const placeId = await insertRecord(transaction, "places", {
      name: place,
      address: "",
      lat: null,
      lng: null,
    });
    await insertRecord(transaction, "date_entries", {
      profileId,
      startAt: timestamp,
      utcOffsetMinutes,
      placeId,
      rating,
      notes,
      status,
      createdAt: timestamp,
    });
  }
}
