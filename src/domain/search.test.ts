import fc from "fast-check";

import { createSearchSnippet, normalizeSearchText } from "./search";

describe("normalizeSearchText", () => {
  it.each([
    ["Álvaro", "alvaro"],
    ["A\u0301lvaro", "alvaro"],
    ["Søren", "soren"],
    ["Łukasz", "lukasz"],
    ["İpek Işık", "ipek isik"],
    ["Straße", "strasse"],
    ["Nguyễn", "nguyen"],
    ["O’Neil", "o'neil"],
    ["“wow”", '"wow"'],
    ["ΝΊΚΟΣ", "νικος"],
    ["Алёна", "алена"],
    ["ｻｸﾗ", "サクラ"],
    [" two\n\u00a0words ", "two words"],
  ])("treats %j like %j", (text, query) => {
    expect(normalizeSearchText(text)).toBe(normalizeSearchText(query));
  });

  it.each([
    ["काम", "कम"],
    ["ガス", "カス"],
  ])("keeps %j apart from %j", (text, otherWord) => {
    expect(normalizeSearchText(text)).not.toBe(normalizeSearchText(otherWord));
  });

  it("gives composed and decomposed text the same form", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(normalizeSearchText(text.normalize("NFD"))).toBe(normalizeSearchText(text.normalize("NFC")));
      }),
      { seed: 1 },
    );
  });
});

describe("createSearchSnippet", () => {
  it("returns a short text whole, on one line", () => {
    expect(createSearchSnippet("Hates\ncilantro", "cilantro")).toBe("Hates cilantro");
  });

  it("starts at a word shortly before a match deep in the text", () => {
    const text = `${"Große Straße. ".repeat(500)}We ended up at Café Zoë again`;

    expect(createSearchSnippet(text, "cafe zoe")).toBe("…We ended up at Café Zoë again");
  });
});
