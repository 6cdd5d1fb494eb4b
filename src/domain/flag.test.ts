import { createFlagFormSchema } from "./flag";
import { toDeviceTime } from "./local-time";

function parseFlag(overrides) {
  const noted = toDeviceTime(new Date(2027, 0, 8, 23).getTime());
  return createFlagFormSchema("2027-01-08").safeParse({ kind: "red", text: "Late", noted, ...overrides });
}

it("joins pasted lines into one", () => {
  expect(parseFlag({ text: "Late twice\r\n without a text\n" }).data.text).toBe("Late twice without a text");
});

it.each([
  [{ text: " \n" }, "Write what you noticed."],
  [{ text: "a".repeat(121) }, "Keep it to 120 characters."],
  [{ noted: toDeviceTime(new Date(2027, 0, 9).getTime()) }, "Choose today or an earlier day."],
])("rejects invalid input %#", (overrides, expectedMessage) => {
  expect(parseFlag(overrides).error.issues).toMatchObject([{ message: expectedMessage }]);
});
