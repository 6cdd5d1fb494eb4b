import { getZodiacSign } from "./zodiac";

it.each([
  [1, 20, "capricorn", "aquarius"],
  [2, 19, "aquarius", "pisces"],
  [3, 21, "pisces", "aries"],
  [4, 20, "aries", "taurus"],
  [5, 21, "taurus", "gemini"],
  [6, 21, "gemini", "cancer"],
  [7, 23, "cancer", "leo"],
  [8, 23, "leo", "virgo"],
  [9, 23, "virgo", "libra"],
  [10, 23, "libra", "scorpio"],
  [11, 22, "scorpio", "sagittarius"],
  [12, 22, "sagittarius", "capricorn"],
])("changes on %i/%i from %s to %s", (month, day, previousSign, nextSign) => {
  expect(getZodiacSign({ month, day: day - 1 })).toBe(previousSign);
  expect(getZodiacSign({ month, day })).toBe(nextSign);
});
