import { TEST_START_TIME as NOW } from "@test/fakes/clock";

import { DAY_MS } from "./local-time";
import {
  createReminderFormSchema,
  formatFireTime,
  groupReminders,
  PAST_TIME_MESSAGE,
  selectDueReminders,
} from "./reminder";
import { listSuggestedTimes } from "./reminder-times";

function buildItem(dayOffset: number, done = false) {
  return { id: String(dayOffset), title: "Call", fireAt: NOW + dayOffset * DAY_MS, done, profileName: null };
}

describe("createReminderFormSchema", () => {
  const values = { title: "Call", profileId: null, dateId: null };

  it.each([NOW - 1, NOW])("refuses the time %d at its field", (fireAt) => {
    const { error } = createReminderFormSchema(() => NOW).safeParse({ ...values, fireAt });

    expect(error?.issues).toMatchObject([{ path: ["fireAt"], message: PAST_TIME_MESSAGE }]);
  });

  it("accepts the unchanged time of an overdue reminder", () => {
    const fireAt = NOW - DAY_MS;

    expect(createReminderFormSchema(() => NOW, fireAt).safeParse({ ...values, fireAt }).success).toBe(true);
  });
});

it("groups reminders as overdue, upcoming and done", () => {
  const [upcoming, overdue, done] = [buildItem(1), buildItem(0), buildItem(2, true)];

  expect(groupReminders([done, upcoming, overdue], NOW)).toEqual([
    { status: "overdue", reminders: [overdue] },
    { status: "upcoming", reminders: [upcoming] },
    { status: "done", reminders: [done] },
  ]);
});

it("keeps tomorrow's reminder among the due ones when many are long overdue", () => {
  const reminders = [-90, -60, -30, -1, 1, 200].map((dayOffset) => buildItem(dayOffset));

  expect(selectDueReminders(reminders, NOW, 3).map(({ id }) => id)).toEqual(["-30", "-1", "1"]);
});

it.each([
  ["at noon", NOW, ["Today, 1:00 PM", "Today, 7:00 PM", "Tomorrow, 9:00 AM"]],
  [
    "on the evening before daylight saving time",
    new Date(2027, 2, 13, 21).getTime(),
    ["Today, 10:00 PM", "Tomorrow, 9:00 AM", "Sat, Mar 20, 9:00 AM"],
  ],
])("suggests future wall-clock times %s", (_name, now, expected) => {
  expect(listSuggestedTimes(now).map(({ fireAt }) => formatFireTime(fireAt, now, false))).toEqual(expected);
});
