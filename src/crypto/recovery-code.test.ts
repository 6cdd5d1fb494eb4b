import fc from "fast-check";

import { formatRecoveryCode, parseRecoveryCode } from "./recovery-code";

const SECRET_BYTES = Uint8Array.from({ length: 20 }, (_, index) => index);
const RECOVERY_CODE = formatRecoveryCode(SECRET_BYTES);

it("parses the code of any secret back to that secret", () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 20, maxLength: 20 }), (secretBytes) => {
      expect(parseRecoveryCode(formatRecoveryCode(secretBytes))).toEqual({ status: "valid", secretBytes });
    }),
    { seed: 1 },
  );
});

it.each([
  ["in lower case", RECOVERY_CODE.toLowerCase()],
  ["without separators", RECOVERY_CODE.replaceAll("-", "")],
  ["with spaces and line breaks", ` ${RECOVERY_CODE.replaceAll("-", " \n")}\t`],
  ["with typographic dashes", RECOVERY_CODE.replaceAll("-", "\u2013")],
  ["in quotes with a full stop", `\u201c${RECOVERY_CODE}\u201d.`],
  ["with O for 0", RECOVERY_CODE.replaceAll("0", "o")],
  ["with I for 1", RECOVERY_CODE.replaceAll("1", "I")],
  ["with l for 1", RECOVERY_CODE.replaceAll("1", "l")],
  ["with full-width digits and direction marks", `\u200e${RECOVERY_CODE.replaceAll("0", "\uff10")}`],
])("accepts a code %s", (_description, text) => {
  expect(parseRecoveryCode(text)).toEqual({ status: "valid", secretBytes: SECRET_BYTES });
});

it.each([
  ["", { status: "wrong-length", characterCount: 0 }],
  [RECOVERY_CODE.slice(1), { status: "wrong-length", characterCount: 35 }],
  [`${RECOVERY_CODE}7`, { status: "wrong-length", characterCount: 37 }],
  [`u${RECOVERY_CODE.slice(1)}`, { status: "invalid-character", character: "U" }],
  [`😀${RECOVERY_CODE}`, { status: "invalid-character", character: "😀" }],
])("names what is wrong with %j", (text, expectedResult) => {
  expect(parseRecoveryCode(text)).toEqual(expectedResult);
});

it("detects a wrong character at every index", () => {
  const characters = [...RECOVERY_CODE.replaceAll("-", "")];

  const statuses = characters.map(
    (character, index) =>
      parseRecoveryCode(characters.with(index, character === "Z" ? "Y" : "Z").join("")).status,
  );

  expect(new Set(statuses)).toEqual(new Set(["wrong-checksum"]));
});
