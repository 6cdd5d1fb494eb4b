import { createArchiveDevice, exportBytes, restoreBytes } from "@test/factories/archive";
import { addDateEntry, addFlag, addPlace, addReminder } from "@test/factories/journal";
import { addKeyedMedia, addVaultedMedia, readMediaBytes } from "@test/factories/vault";
import fc from "fast-check";

import { createCriterion, listCriteria } from "@/db/criteria";
import { deleteRecord, insertRecord } from "@/db/records";
import { SYNCED_TABLES } from "@/db/synced-tables";
import { insertSavedYear, listSavedYears } from "@/db/wrapped-years";
import { MEDIA_VARIANTS } from "@/domain/media-paths";
import { ZODIAC_SIGNS } from "@/domain/zodiac";

const DEVICE_COLUMNS = ["isDirty", "remoteKey", "wrappedFileKey"];

const generateList = (item) => fc.array(item, { maxLength: 3 });
const generateInteger = (min, max) => fc.integer({ min, max });
const text = fc.string({ unit: "binary", maxLength: 40 });
const label = fc.string({ unit: "binary", maxLength: 10 }).map((value) => `"${value}\\`);
const timestamp = generateInteger(-1e12, 4e12);
const utcOffsetMinutes = generateInteger(-720, 840);
const score = generateInteger(0, 10);
// Adding 0 turns -0, which JSON cannot hold, into 0.
const coordinate = fc.option(fc.double({ min: -90, max: 90, noNaN: true }).map((value) => value + 0));

const person = fc.record({
  profile: fc.record({
    name: label,
    birthMonth: fc.option(generateInteger(1, 12)),
    birthDay: fc.option(generateInteger(1, 28)),
    birthYear: fc.option(generateInteger(1930, 2008)),
    zodiac: fc.constantFrom(null, ...ZODIAC_SIGNS),
    statedAge: fc.option(generateInteger(18, 99)),
    statedAgeDay: fc.constantFrom(null, "2024-02-29"),
    instagram: fc.option(text),
    phone: fc.option(text),
    email: fc.option(text),
    address: fc.option(text),
    lat: coordinate,
    lng: coordinate,
    whereWeMet: fc.option(text),
    notes: text,
    coverMediaId: fc.option(fc.uuid()),
    archived: fc.boolean(),
    createdAt: timestamp,
  }),
  unknownFields: fc.option(fc.record({ pronouns: text }).map((fields) => JSON.stringify(fields))),
  score,
  flags: generateList(
    fc.record({ kind: fc.constantFrom("red", "green"), text: label, notedAt: timestamp, utcOffsetMinutes }),
  ),
  dates: generateList(
    fc.record({
      place: fc.record({ name: label, address: text, lat: coordinate, lng: coordinate }),
      reminder: fc.record({
        title: label,
        fireAt: timestamp,
        leadMinutes: fc.option(fc.nat(1440)),
        done: fc.boolean(),
      }),
      status: fc.constantFrom("planned", "done", "cancelled"),
      startAt: timestamp,
      utcOffsetMinutes,
      notes: text,
      rating: fc.option(score),
    }),
  ),
  media: generateList(
    fc.record({
      isVaulted: fc.boolean(),
      labelText: label,
      type: fc.constantFrom("photo", "video", "screenshot"),
      original: fc.uint8Array({ maxLength: 300, size: "max" }),
      thumbnail: fc.uint8Array(),
      capturedAt: timestamp,
    }),
  ),
});

const journal = fc.record({
  people: generateList(person),
  criterion: fc.record({ name: label, weight: generateInteger(1, 5) }),
  deletedCriterionCount: fc.nat(4),
  badges: generateList(
    fc.record({ code: label, earnedAt: timestamp, utcOffsetMinutes, sourceDateId: fc.option(fc.uuid()) }),
  ),
  settings: generateList(fc.record({ key: label, value: fc.json({ maxDepth: 2 }) })),
  savedYears: generateList(
    fc.record({ year: generateInteger(1990, 2030), payload: fc.json({ maxDepth: 2 }), savedAt: fc.nat() }),
  ),
});

async function addPerson(device, criterionId, { profile, unknownFields, score, flags, dates, media }) {
  const { database } = device;
  const profileId = await database.runTransaction(async (transaction) => {
    const id = await insertRecord(transaction, "profiles", profile);
    await transaction.writeRows("profiles", "UPDATE profiles SET unknownFields = ? WHERE id = ?", [
      unknownFields,
      id,
    ]);
    await insertRecord(transaction, "ratings", { profileId: id, criterionId, score });
    return id;
  });
  for (const flag of flags) await addFlag(database, profileId, flag);
  for (const { place, reminder, ...fields } of dates) {
    const dateId = await addDateEntry(database, profileId, {
      ...fields,
      placeId: await addPlace(database, place),
    });
    await addReminder(database, { ...reminder, profileId, dateId });
  }
  for (const { isVaulted, labelText, ...fields } of media) {
    const { id } = await (isVaulted ? addVaultedMedia : addKeyedMedia)(device, profileId, fields);
    await database.runTransaction((transaction) =>
      insertRecord(transaction, "photo_labels", { profileId, mediaId: id, text: labelText }),
    );
  }
}

async function createSourceDevice({
  people,
  criterion,
  deletedCriterionCount,
  badges,
  settings,
  savedYears,
}) {
  const device = await createArchiveDevice();
  const criterionId = await device.database.runTransaction(async (transaction) => {
    const deletedCriteria = (await listCriteria(transaction)).slice(0, deletedCriterionCount);
    for (const { id } of deletedCriteria) await deleteRecord(transaction, "criteria", id);
    for (const badge of badges) await insertRecord(transaction, "badges", badge);
    for (const setting of settings) await insertRecord(transaction, "settings", setting);
    for (const savedYear of savedYears) await insertSavedYear(transaction, savedYear);
    return createCriterion(transaction, criterion);
  });
  for (const details of people) await addPerson(device, criterionId, details);
  return device;
}

async function readContent(device) {
  const content = { savedYears: await listSavedYears(device.database) };
  for (const table of SYNCED_TABLES) {
    content[table] = await device.database.selectRows(
      `SELECT * FROM ${table} WHERE deletedAt IS NULL ORDER BY id`,
    );
    for (const row of content[table]) DEVICE_COLUMNS.forEach((column) => delete row[column]);
  }
  for (const row of content.media) {
    for (const variant of MEDIA_VARIANTS) row[variant] = await readMediaBytes(device, row.id, variant);
  }
  return content;
}

it("restores every row and file of any journal on a new device", async () => {
  await fc.assert(
    fc.asyncProperty(journal, async (generatedJournal) => {
      const source = await createSourceDevice(generatedJournal);
      const target = await createArchiveDevice();
      target.clock.advanceTime(1000);

      await restoreBytes(target, await exportBytes(source));

      expect(await readContent(target)).toEqual(await readContent(source));
    }),
    { seed: 8, numRuns: 40 },
  );
});
