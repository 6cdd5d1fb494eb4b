import { calculateAge, getBirthdayInYear } from "./birthday";

const UNKNOWN_AGE = {
  birthMonth: null,
  birthDay: null,
  birthYear: null,
  statedAge: null,
  statedAgeDay: null,
};

it.each([
  ["2026-08-01", 30],
  ["2026-08-02", 31],
])("on %s, someone born on 2 August 1995 is %i", (today, expectedAge) => {
  expect(calculateAge({ ...UNKNOWN_AGE, birthMonth: 8, birthDay: 2, birthYear: 1995 }, today)).toBe(
    expectedAge,
  );
});

it.each([
  ["2025-03-09", 29],
  ["2026-03-09", 29],
  ["2026-03-10", 30],
])("on %s, someone who was 29 on 10 March 2025 is %i", (today, expectedAge) => {
  expect(calculateAge({ ...UNKNOWN_AGE, statedAge: 29, statedAgeDay: "2025-03-10" }, today)).toBe(
    expectedAge,
  );
});

it("knows no age for a birthday without a year", () => {
  expect(calculateAge({ ...UNKNOWN_AGE, birthMonth: 8, birthDay: 2 }, "2027-01-08")).toBeNull();
});

it.each([
  [2027, "2027-02-28"],
  [2028, "2028-02-29"],
])("puts 29 February in %i on %s", (year, expectedDay) => {
  expect(getBirthdayInYear({ month: 2, day: 29 }, year)).toBe(expectedDay);
});
