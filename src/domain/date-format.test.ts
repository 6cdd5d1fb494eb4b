import { formatRelativeDay, formatStartDay, formatTime } from "./date-format";

const TODAY = "2027-01-08";
const EVENING_IN_TOKYO = { timestamp: Date.UTC(2027, 0, 8, 10, 30), utcOffsetMinutes: 540 };

it.each([
  [false, "7:30 PM"],
  [true, "19:30"],
])("formats the entered time with uses24HourClock %s as %s", (uses24HourClock, expectedText) => {
  expect(formatTime(EVENING_IN_TOKYO, uses24HourClock)).toBe(expectedText);
});

it.each([
  ["2027-01-07", "Yesterday"],
  ["2027-01-08", "Today"],
  ["2027-01-09", "Tomorrow"],
  ["2027-01-10", "Sun, Jan 10"],
  ["2026-12-31", "Thu, Dec 31, 2026"],
])("formats %s as %s", (localDay, expectedText) => {
  expect(formatRelativeDay(localDay, TODAY, "medium")).toBe(expectedText);
});

it("calls a start this evening Tonight", () => {
  expect(formatStartDay(EVENING_IN_TOKYO, TODAY, "short")).toBe("Tonight");
});
