import { createEmailUrl, createPhoneUrl, isSamePhoneNumber } from "./contact";

it.each([
  ["+1 (555) 010-0142", "555 010 0142", true],
  ["+44 (0)7700 900123", "07700 900123", true],
  ["0044 7700 900123", "+447700900123", true],
  ["+1 555 010 0142", "+1 555 010 0143", false],
  ["+1 555 010 0142", "142", false],
])("compares %s with %s as %s", (firstPhone, secondPhone, isSame) => {
  expect(isSamePhoneNumber(firstPhone, secondPhone)).toBe(isSame);
});

it("dials only the number itself", () => {
  expect(createPhoneUrl("tel", "+44 (0)20 7946-0123 ext. 5")).toBe("tel:+442079460123");
});

it("keeps an email address from adding fields to the mail link", () => {
  expect(createEmailUrl("maya?subject=hi@example.com")).toBe("mailto:maya%3Fsubject%3Dhi@example.com");
});
