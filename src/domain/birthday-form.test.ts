import { createBirthdayInput, createBirthdaySchema } from "./birthday-form";

const TODAY = "2027-01-08";

function parseInput(input, storedProfile = null) {
  return createBirthdaySchema(TODAY, storedProfile).safeParse({
    ...createBirthdayInput(storedProfile, TODAY),
    ...input,
  });
}

it.each([
  ["no year", { month: 8, day: "2" }, { birthMonth: 8, birthDay: 2, birthYear: null, zodiac: "leo" }],
  ["29 February with no year", { month: 2, day: "29" }, { birthMonth: 2, birthDay: 29 }],
  ["a two-digit year", { month: 8, day: "02", year: "95" }, { birthDay: 2, birthYear: 1995 }],
  ["full-width digits", { month: 8, day: "２", year: " １９９５ " }, { birthDay: 2, birthYear: 1995 }],
  ["an eighteenth birthday today", { month: 1, day: "8", year: "2009" }, { birthYear: 2009 }],
  ["a sign alone", { zodiac: "taurus" }, { birthMonth: null, zodiac: "taurus" }],
  ["an age alone", { age: "29" }, { statedAge: 29, statedAgeDay: TODAY }],
  [
    "a full birthday over a sign and an age",
    { month: 8, day: "2", year: "1995", zodiac: "taurus", age: "50" },
    { zodiac: "leo", statedAge: null },
  ],
])("accepts %s", (_title, input, expectedFields) => {
  expect(parseInput(input).data).toMatchObject(expectedFields);
});

it.each(["America/Los_Angeles", "Asia/Tokyo"])("makes 23 July 1995 a Leo in %s", (timeZone) => {
  setDeviceTimeZone(timeZone);

  expect(parseInput({ month: 7, day: "23", year: "1995" }).data.zodiac).toBe("leo");
});

it.each([
  [{ day: "2" }, "month", /Choose a month/],
  [{ month: 4, day: "31" }, "day", /April, from 1 to 30/],
  [{ month: 2, day: "29", year: "1995" }, "year", /1995 had no February 29/],
  [{ month: 1, day: "9", year: "2009" }, "year", /18 to 120/],
  [{ month: 1, day: "1", year: "1900" }, "year", /18 to 120/],
  [{ month: 1, day: "1", year: "soon" }, "year", /18 to 120/],
  [{ month: 1, day: "1", year: "19951995" }, "year", /18 to 120/],
  [{ month: 1, day: "1", year: "08" }, "year", /1908 or 2008/],
  [{ age: "17" }, "age", /18 to 120/],
])("refuses %j at the %s field", (input, expectedField, expectedMessage) => {
  expect(parseInput(input).error.issues).toMatchObject([
    { path: [expectedField], message: expect.stringMatching(expectedMessage) },
  ]);
});

it("keeps the day on which an unchanged age was stated", () => {
  const storedProfile = {
    birthMonth: null,
    birthDay: null,
    birthYear: null,
    zodiac: null,
    statedAge: 29,
    statedAgeDay: "2025-03-10",
  };

  expect(parseInput({}, storedProfile).data).toMatchObject({ statedAge: 29, statedAgeDay: "2025-03-10" });
});
