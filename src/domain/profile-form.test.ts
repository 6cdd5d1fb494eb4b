import { createProfileFormSchema, createProfileFormValues } from "./profile-form";

const TODAY = "2027-01-08";

function parseField(field, text) {
  return createProfileFormSchema(TODAY, null).safeParse({
    ...createProfileFormValues(null, TODAY),
    name: "Maya",
    [field]: text,
  });
}

it.each([
  ["name", "  Maya ", "Maya"],
  ["whereWeMet", "  ", null],
  ["instagram", "@Maya.Makes", "maya.makes"],
  ["instagram", " ", null],
  ["phone", "\u202a+1 (555) 010-0142\u202c", "+1 (555) 010-0142"],
  ["phone", "tel:555.010.0142", "555.010.0142"],
  ["email", " maya@example.com ", "maya@example.com"],
  ["email", "Maya L <maya@example.com>", "maya@example.com"],
])("stores the %s %j as %j", (field, text, expectedValue) => {
  expect(parseField(field, text).data[field]).toBe(expectedValue);
});

it.each([
  ["name", "is blank", "  "],
  ["name", "has 61 characters", "x".repeat(61)],
  ["notes", "has 20,001 characters", "x".repeat(20_001)],
  ["instagram", "is a display name", "Maya Lindqvist"],
  ["phone", "is words", "call me"],
  ["email", "has no domain", "maya@"],
])("refuses the %s field when it %s", (field, _title, text) => {
  expect(parseField(field, text).error.issues).toMatchObject([{ path: [field] }]);
});
