import { createLine, createProfileLines } from "@test/factories/screenshot-lines";
import fc from "fast-check";

import { parseProfileScreenshot } from "./screenshot-parser";

const EXPECTED_PROFILE = { name: "Inês Carvalho", handle: "ines.daily" };
const NO_PROFILE = { name: null, handle: null };

describe.each(["above counts", "under avatar"])("with the name %s", (namePosition) => {
  const parseLayout = (options) => parseProfileScreenshot(createProfileLines({ namePosition, ...options }));

  it.each([
    ["German", ["1.024", "12,4 Tsd.", "356"], ["Beiträge", "Follower", "Gefolgt"]],
    ["French", ["87", "1 204", "356"], ["publications", "followers", "suivi(e)s"]],
    ["Portuguese", ["87", "12,5 mil", "356"], ["publicações", "seguidores", "a seguir"]],
    ["Russian", ["87", "10,1 тыс.", "356"], ["публикации", "подписчики", "подписки"]],
    ["Japanese", ["87", "1.2万", "356"], ["投稿", "フォロワー", "フォロー中"]],
    ["Hindi", ["८७", "1.2 लाख", "356"], ["पोस्ट", "फ़ॉलोअर", "फ़ॉलो कर रहे हैं"]],
  ])("reads a %s interface", (_language, counts, labels) => {
    expect(parseLayout({ counts, labels })).toEqual(EXPECTED_PROFILE);
  });

  it.each([
    ["a skipped count", { counts: ["", "1,204", "356"] }],
    ["0 read as a letter", { counts: ["O", "O", "356"] }],
    ["merged counts", { counts: ["87 10.4K 356"] }],
    ["labels that were not recognized", { labels: [] }],
    ["merged labels", { labels: ["posts followers following"] }],
    ["each count merged with its label", { counts: ["87 posts", "1 204 abonnés", "356 suivis"], labels: [] }],
    ["all counts and labels in one line", { counts: ["87 posts 10.4K followers 356 following"], labels: [] }],
    ["labels that precede their counts", { counts: ["게시물 87", "팔로워 1,204", "팔로잉 356"], labels: [] }],
    ["a verified mark in the title", { title: "ines.daily ®" }],
    ["a carrier in the status bar", { statusBar: ["vodafone", "18:22"] }],
    ["the back arrow in the title", { title: "← ines.daily" }],
    ["icons read as letters in the title", { title: "f ines.daily O ..." }],
    ["a space after the handle's dot", { title: "ines. daily" }],
    ["numbers in the bio", { bio: ["2 cats 1 dog 0 regrets", "Porto or Lisbon or both"] }],
  ])("is not misled by %s", (_description, options) => {
    expect(parseLayout(options)).toEqual(EXPECTED_PROFILE);
  });

  it.each(["_ines_", "ines", "i.c.1994", "ines_19.45"])("reads the handle %s", (title) => {
    expect(parseLayout({ title }).handle).toBe(title);
  });

  it.each(["tired", "2 days", "gym at 6:30", "100% done"])(
    "ignores the note '%s' over the avatar",
    (note) => {
      const lines = [...createProfileLines({ namePosition }), createLine(note, 30, 108, 11)];

      expect(parseProfileScreenshot(lines)).toEqual(EXPECTED_PROFILE);
    },
  );

  it.each([
    ["recognized", ["פוסטים", "עוקבים", "במעקב אחרי"]],
    ["unrecognized", []],
  ])("reads a right-to-left interface with %s labels", (_description, labels) => {
    const lines = createProfileLines({ namePosition, labels });
    const mirroredLines = lines.map(({ text, frame }) => ({
      text,
      frame: { ...frame, left: 390 - frame.left - frame.width },
    }));

    expect(parseProfileScreenshot(mirroredLines)).toEqual(EXPECTED_PROFILE);
  });

  it("gives the same result for any line order, screen size and small misalignment", () => {
    const lines = createProfileLines({ namePosition });
    const minLength = lines.length;
    fc.assert(
      fc.property(
        fc.shuffledSubarray(lines, { minLength }),
        fc.double({ min: 0.8, max: 4, noNaN: true }),
        fc.array(fc.integer({ min: -1, max: 1 }), { minLength }),
        (shuffledLines, scale, shifts) => {
          const scaledLines = shuffledLines.map(({ text, frame: { left, top, height } }, index) =>
            createLine(text, (left + shifts[index]) * scale, (top + shifts[index]) * scale, height * scale),
          );
          expect(parseProfileScreenshot(scaledLines)).toEqual(EXPECTED_PROFILE);
        },
      ),
      { seed: 11, numRuns: 100 },
    );
  });
});

it.each([
  ["Inês Carvalho ela/dela", "Inês Carvalho"],
  ["Sam they/them/theirs", "Sam"],
  ["🌻 Zoë O’Neill-Park ☀️", "Zoë O’Neill-Park"],
  ["Kofi | Personal trainer", "Kofi"],
  ["𝓜𝓲𝓪", "Mia"],
  ["佐藤 美咲", "佐藤 美咲"],
  ["bea", "bea"],
  ["María de los Ángeles Ruiz", "María de los Ángeles Ruiz"],
  ["she/her", null],
  ["✨✨", null],
  ["linktr.ee/ines", null],
])("reads the line %s as the name %s", (name, expectedName) => {
  expect(parseProfileScreenshot(createProfileLines({ name }))).toEqual({
    ...EXPECTED_PROFILE,
    name: expectedName,
  });
});

it.each(["a_very_long_hand…", "a_very_long_hand...", ""])("gives no handle for the title '%s'", (title) => {
  expect(parseProfileScreenshot(createProfileLines({ title, name: "bea" }))).toEqual({
    name: "bea",
    handle: null,
  });
});

it("reads a short name whose pronouns are a separate line", () => {
  const lines = [...createProfileLines({ name: "Jo" }), createLine("she/her", 146, 108)];

  expect(parseProfileScreenshot(lines).name).toBe("Jo");
});

it.each([
  ["is in the handle", "Inês", "Inês"],
  ["has pronouns", "Bea she/her", "Bea"],
])("reads a one-word name under the avatar that %s", (_description, name, expectedName) => {
  const lines = createProfileLines({ namePosition: "under avatar", name });

  expect(parseProfileScreenshot(lines).name).toBe(expectedName);
});

it("reads any one-word name under the avatar when the title is centred", () => {
  const lines = [
    ...createProfileLines({ namePosition: "under avatar", name: "Bea", title: "" }),
    createLine("ines.daily", 148, 60, 19),
  ];

  expect(parseProfileScreenshot(lines).name).toBe("Bea");
});

it.each([[["Follow", "Message"]], [["Follow"]]])(
  "does not take the buttons %j for a missing name",
  (buttons) => {
    const lines = createProfileLines({ name: "", bio: [], buttons });

    expect(parseProfileScreenshot(lines)).toEqual({ ...EXPECTED_PROFILE, name: null });
  },
);

it.each([
  "Followed by tom_k and ana.b",
  "Porto",
  "Porto, Portugal",
  "Coffee addict",
  "24 | New York",
  "Coffee, climbing, bad puns",
  "Just here for the dog videos and recipes",
])("does not take '%s' for a missing name", (text) => {
  expect(parseProfileScreenshot(createProfileLines({ name: "", bio: [text] })).name).toBeNull();
});

it("ignores a link back to another app", () => {
  const lines = [...createProfileLines(), createLine("◀ Hinge", 8, 34, 10)];

  expect(parseProfileScreenshot(lines)).toEqual(EXPECTED_PROFILE);
});

it("reads a tablet layout, where each count is beside its label and the name is under them", () => {
  const lines = [
    createLine("ines.daily", 300, 80, 20),
    createLine("Follow", 460, 83, 14),
    ...["87 posts", "1,204 followers", "356 following"].map((text, index) =>
      createLine(text, 300 + index * 130, 130, 15),
    ),
    createLine("Inês Carvalho", 300, 170, 14),
    createLine("Porto, mostly", 300, 190, 14),
  ];

  expect(parseProfileScreenshot(lines)).toEqual(EXPECTED_PROFILE);
});

it.each([
  ["an image without text", []],
  ["a chat", [createLine("ines.daily", 56, 60, 19), createLine("7 or 8 works for 2 people", 16, 200)]],
  [
    "a calendar",
    [
      createLine("march", 16, 60, 19),
      ...[1, 2, 3, 4, 5].flatMap((day) => [
        createLine(`${day}`, day * 60, 131),
        createLine("gym", day * 60, 150),
      ]),
    ],
  ],
])("finds no profile in %s", (_description, lines) => {
  expect(parseProfileScreenshot(lines)).toEqual(NO_PROFILE);
});
