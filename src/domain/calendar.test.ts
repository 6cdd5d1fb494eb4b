import fc from "fast-check";

import { getMonthRange, listMonthWeeks, shiftDay, shiftMonth } from "./calendar";

it("covers any month with consecutive weeks that start on the first weekday", () => {
  const months = fc.record({
    year: fc.integer({ min: 1990, max: 2100 }),
    month: fc.integer({ min: 1, max: 12 }),
  });
  fc.assert(
    fc.property(months, fc.integer({ min: 0, max: 6 }), (month, firstWeekday) => {
      const weeks = listMonthWeeks(month, firstWeekday);
      const days = weeks.flat();

      expect(new Date(days[0]).getUTCDay()).toBe(firstWeekday);
      expect(days).toEqual(days.map((_day, index) => shiftDay(days[0], index)));
      expect(weeks[0]).toContain(getMonthRange(month).firstDay);
      expect(weeks.at(-1)).toContain(getMonthRange(month).lastDay);
    }),
    { seed: 1 },
  );
});

it("shifts a month across New Year", () => {
  expect(shiftMonth({ year: 2027, month: 1 }, -1)).toEqual({ year: 2026, month: 12 });
});
