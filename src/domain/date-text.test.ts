import { createStart } from "@test/factories/dates";

import { formatDateHistory, formatShareMessage, formatUtcOffset } from "./date-text";

const TODAY = "2027-01-08";

it.each([
  [0, null, "First date"],
  [1, "2027-01-07", "2nd date · last one yesterday"],
  [10, "2027-01-02", "11th date · last one 6 days ago"],
  [22, "2026-10-08", "23rd date · last one 3 months ago"],
])("describes the date after %i done ones", (doneDateCount, lastDoneDay, expected) => {
  expect(formatDateHistory(doneDateCount, lastDoneDay, TODAY)).toBe(expected);
});

it.each([
  ["Osteria Nove", "9 Quay Street", "Where: Osteria Nove, 9 Quay Street"],
  ["9 Quay Street", "9 Quay Street, Alderbrook", "Where: 9 Quay Street, Alderbrook"],
  ["Her place", "", "Where: Her place"],
  [null, null, undefined],
])("shares the place %j at %j", (placeName, placeAddress, expectedLine) => {
  const date = { person: { name: "Maya" }, start: createStart(1), placeName, placeAddress };

  expect(/^Where.*/m.exec(formatShareMessage(date, TODAY, false))?.[0]).toBe(expectedLine);
});

it.each([
  [540, "UTC+9"],
  [-210, "UTC−3:30"],
])("formats an offset of %i minutes as %s", (utcOffsetMinutes, expected) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected);
});
