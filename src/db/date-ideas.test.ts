import { HOME_ADDRESS_SETTING } from "@/domain/address";
import { getLocalDay, getTimeOfDay } from "@/domain/local-time";
import { createTestDatabase } from "@test/database";
import { addDateEntry, addProfile } from "@test/factories/journal";

import { readDateDetails } from "./date-entries";
import { planDateIdea, readNotesSummary } from "./date-ideas";
import { deleteRecord } from "./records";
import { writeSetting } from "./settings";

it("summarizes only the notes of this profile's eight latest done dates", async () => {
  const database = await createTestDatabase();
  const profileId = await addProfile(database, { notes: "profile notes" });
  for (let index = 1; index <= 9; index++)
    await addDateEntry(database, profileId, { startAt: index, notes: `${index}` });
  await addDateEntry(database, profileId, { notes: " \n" });
  await addDateEntry(database, profileId, { notes: "planned", status: "planned" });
  await addDateEntry(database, await addProfile(database, { name: "Theo" }), { notes: "other profile" });
  const deletedId = await addDateEntry(database, profileId, { notes: "deleted" });
  await database.runTransaction((transaction) => deleteRecord(transaction, "date_entries", deletedId));

  expect(await readNotesSummary(database, profileId)).toBe("- 9\n- 8\n- 7\n- 6\n- 5\n- 4\n- 3\n- 2");
});

it("removes the details of archived and deleted profiles, and the home address", async () => {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  await addProfile(database, {
    name: "Theo",
    archived: true,
    instagram: "moonchild",
    address: "9 Foxglove Mews",
  });
  const deletedId = await addProfile(database, { name: "Noor" });
  await database.runTransaction(async (transaction) => {
    await deleteRecord(transaction, "profiles", deletedId);
    await writeSetting(transaction, HOME_ADDRESS_SETTING, {
      address: "7 Larkspur Rise",
      lat: null,
      lng: null,
    });
  });
  await addDateEntry(database, profileId, {
    notes: "Saw Theo (moonchild) on foxglove mews, Noor on larkspur rise",
  });

  expect(await readNotesSummary(database, profileId)).toBe(
    "- Saw [name] ([contact]) on [address], [name] on [address]",
  );
});

it("plans each idea for the next Saturday evening without a plan", async () => {
  const database = await createTestDatabase({ clock: { now: () => new Date(2026, 2, 4, 12).getTime() } });
  const profileId = await addProfile(database);
  const planIdea = () =>
    database.runTransaction((transaction) =>
      planDateIdea(transaction, profileId, { title: "Picnic", description: "Bring cheese." }),
    );

  const dates = [await planIdea(), await planIdea()];

  expect(dates.map(({ start }) => [getLocalDay(start), getTimeOfDay(start).hour])).toEqual([
    ["2026-03-07", 19],
    ["2026-03-14", 19],
  ]);
  expect(await readDateDetails(database, dates[0].dateId)).toMatchObject({
    person: { id: profileId },
    status: "planned",
    notes: "Picnic: Bring cheese.",
  });
});
