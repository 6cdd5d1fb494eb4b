import { createDateDetails, createStart } from "@test/factories/dates";
import { TEST_START_TIME as NOW } from "@test/fakes/clock";

import { createDateFormSchema, createNewDateValues, datePrefillSchema, EMPTY_PLACE } from "./date-form";
import { formatTime } from "./date-format";
import { getLocalDay } from "./local-time";

const HOUR_MS = 3_600_000;

function listInvalidFields(overrides, storedDate = null) {
  const { error } = createDateFormSchema(NOW, storedDate).safeParse(createDateDetails(overrides));
  return error?.issues.map(({ path }) => path.join(".")) ?? [];
}

it.each([
  [{}, 12, "done 2027-01-08 12:00"],
  [{ status: "done" }, 1, "done 2027-01-07 19:00"],
  [{ status: "done" }, 23, "done 2027-01-08 19:00"],
  [{ status: "planned" }, 12, "planned 2027-01-08 19:00"],
  [{ status: "planned" }, 20, "planned 2027-01-09 19:00"],
  [{ day: "2027-01-02" }, 12, "done 2027-01-02 19:00"],
  [{ day: "2027-01-08" }, 12, "planned 2027-01-08 19:00"],
  [{ day: "2027-03-14", status: "done" }, 12, "planned 2027-03-14 19:00"],
  [{ day: "2027-02-31", status: "maybe", profileId: "1" }, 12, "done 2027-01-08 12:00"],
])("starts a new date from %j at %i:00 as %s", (parameters, hour, expected) => {
  setDeviceTimeZone("America/Los_Angeles");

  const { status, start } = createNewDateValues(
    datePrefillSchema.parse(parameters),
    null,
    NOW + (hour - 12) * HOUR_MS,
  );

  expect(`${status} ${getLocalDay(start)} ${formatTime(start, true)}`).toBe(expected);
});

it.each([
  ["no person", { person: null }, ["person"]],
  ["a done date tomorrow", { start: createStart(1) }, ["start"]],
  ["a done date later today", { start: createStart(0.25) }, []],
  [
    "a done date now in Tokyo, where it is tomorrow",
    { start: { timestamp: NOW, utcOffsetMinutes: 540 } },
    [],
  ],
  ["a place name of 201 characters", { place: { ...EMPTY_PLACE, name: "a".repeat(201) } }, ["place.name"]],
  ["a blank place name", { place: { ...EMPTY_PLACE, name: "  " } }, []],
  ["notes of 20,001 characters", { notes: "a".repeat(20_001) }, ["notes"]],
  [
    "a past reminder",
    { status: "planned", start: createStart(0.25), reminderLeadMinutes: 1440 },
    ["reminderLeadMinutes"],
  ],
  ["a past reminder on a done date", { reminderLeadMinutes: 60 }, []],
])("validates %s", (_description, overrides, expectedFields) => {
  expect(listInvalidFields(overrides)).toEqual(expectedFields);
});

it("accepts a stored reminder that has already fired", () => {
  const storedDate = createDateDetails({ status: "planned", reminderLeadMinutes: 60 });

  expect(listInvalidFields({ ...storedDate, notes: "Running late" }, storedDate)).toEqual([]);
});
