import { createLocalDay, getDayNumber, getLocalDay, getTimeOfDay, toDeviceTime } from "./local-time";

it("keeps the day and hour entered in Los Angeles when read in Tokyo", () => {
  const newYearsEve = toDeviceTime(new Date(2026, 11, 31, 20).getTime());

  setDeviceTimeZone("Asia/Tokyo");

  expect(getLocalDay(newYearsEve)).toBe("2026-12-31");
  expect(getTimeOfDay(newYearsEve)).toEqual({ hour: 20, minute: 0 });
});

it.each([
  ["America/Los_Angeles", "2026-01-15T00:00Z", -480],
  ["America/Los_Angeles", "2026-07-15T00:00Z", -420],
  ["Asia/Kathmandu", "2026-07-15T00:00Z", 345],
  ["UTC", "2026-07-15T00:00Z", 0],
])("uses the offset that %s has at %s", (timeZone, instant, expectedOffset) => {
  setDeviceTimeZone(timeZone);

  expect(toDeviceTime(new Date(instant).getTime()).utcOffsetMinutes).toBe(expectedOffset);
});

it("counts whole days across a daylight-saving change", () => {
  expect(getDayNumber("2026-03-09") - getDayNumber("2026-03-07")).toBe(2);
});

it("rolls day 0 back to the end of the previous month", () => {
  expect(createLocalDay({ year: 2028, month: 3, day: 0 })).toBe("2028-02-29");
});
