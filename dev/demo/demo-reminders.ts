import type { Transaction } from "@/db/database";
import { insertRecord } from "@/db/records";

import { getDemoTime } from "./demo-time";

const DEMO_REMINDERS = [
  { title: "Send the playlist", profileName: "Theo", dayOffset: -1, hour: 20, done: false },
  { title: "Pick up flowers", profileName: "Maya", dayOffset: 0, hour: 17.5, done: false },
  { title: "Book the climbing wall", profileName: "Jules", dayOffset: 3, hour: 9, done: false },
  { title: "Get a haircut", profileName: "", dayOffset: 5, hour: 12.5, done: false },
  { title: "Wish her luck for the pottery show", profileName: "Maya", dayOffset: 12, hour: 9, done: false },
  { title: "Book Osteria Nove", profileName: "Maya", dayOffset: -3, hour: 10, done: true },
  { title: "Return her umbrella", profileName: "Noor", dayOffset: -8, hour: 18, done: true },
];

export async function addDemoReminders(
  transaction: Transaction,
  profileIdsByName: ReadonlyMap<string, string>,
): Promise<void> {
  for (const { title, profileName, dayOffset, hour, done } of DEMO_REMINDERS) {
    await insertRecord(transaction, "reminders", {
      profileId: profileIdsByName.get(profileName) ?? null,
      dateId: null,
      title,
      fireAt: getDemoTime(transaction.now, dayOffset, hour).timestamp,
      leadMinutes: null,
      done,
    });
  }
}
