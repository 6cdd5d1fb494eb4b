import { addWeeks } from "date-fns/addWeeks";
import { nextSaturday } from "date-fns/nextSaturday";

import { HOME_ADDRESS_SETTING } from "@/domain/address";
import { MAX_SUMMARY_NOTE_COUNT, summarizeNotes } from "@/domain/ai/notes-summary";
import type { DateIdea } from "@/domain/ai/tasks";
import { createNewDateValues } from "@/domain/date-form";
import { getDeviceDay, type LocalDay, type ZonedTime } from "@/domain/local-time";
import type { Profile } from "@/domain/profile";

import type { Reader, Transaction } from "./database";
import { saveDateEntry } from "./date-entries";
import { findRecord } from "./records";
import { readSetting } from "./settings";

/** Returns the redacted notes of a profile's latest done dates, or an empty string without any. */
export async function readNotesSummary(reader: Reader, profileId: string): Promise<string> {
  const dates = await reader.selectRows<{ notes: string; address: string | null }>(
    `SELECT entry.notes, places.address FROM date_entries AS entry LEFT JOIN places ON places.id = entry.placeId
     WHERE entry.profileId = ? AND entry.deletedAt IS NULL AND entry.status = 'done' AND entry.searchText <> ''
     ORDER BY entry.startAt DESC LIMIT ?`,
    [profileId, MAX_SUMMARY_NOTE_COUNT],
  );
  // A note can name anyone, so archived and deleted profiles count too.
  const profiles = await reader.selectRows<Pick<Profile, "name" | "instagram" | "phone" | "address">>(
    "SELECT name, instagram, phone, address FROM profiles",
  );
  const home = await readSetting(reader, HOME_ADDRESS_SETTING);
  return summarizeNotes(
    dates.map(({ notes }) => notes),
    {
      names: profiles.map(({ name }) => name),
      contacts: profiles.flatMap(({ instagram, phone }) => [instagram ?? "", phone ?? ""]),
      addresses: [home, ...profiles, ...dates].flatMap(({ address }) => address ?? []),
    },
  );
}

async function findFreeSaturday(transaction: Transaction): Promise<LocalDay> {
  const rows = await transaction.selectRows<{ localDay: LocalDay }>(
    "SELECT localDay FROM date_entries WHERE status = 'planned' AND deletedAt IS NULL AND startAt > ?",
    [transaction.now],
  );
  const plannedDays = new Set(rows.map(({ localDay }) => localDay));
  let saturday = nextSaturday(transaction.now);
  while (plannedDays.has(getDeviceDay(saturday.getTime()))) saturday = addWeeks(saturday, 1);
  return getDeviceDay(saturday.getTime());
}

/** Saves `idea` as a planned date, on the first Saturday evening that has no other plan. */
export async function planDateIdea(
  transaction: Transaction,
  profileId: string,
  { title, description }: DateIdea,
): Promise<{ dateId: string; start: ZonedTime }> {
  const person = await findRecord(transaction, "profiles", profileId);
  if (!person) throw new Error(`profiles has no undeleted row with id ${profileId}`);

  const prefill = { day: await findFreeSaturday(transaction), notes: `${title}: ${description}` };
  const values = createNewDateValues(prefill, person, transaction.now);
  return { dateId: await saveDateEntry(transaction, { ...values, person }), start: values.start };
}
