import { parseInstagramHandle } from "./instagram";

it.each([
  "maya.makes",
  " @Maya.Makes ",
  "＠maya.makes",
  "\u200e@maya.makes",
  "instagram.com/maya.makes",
  "https://www.instagram.com/Maya.Makes/?igsh=MWx0&utm_source=qr",
  "https://instagram.com/stories/maya.makes/3141",
  "See this profile: https://instagram.com/_u/maya.makes",
])("reads the handle in %j", (text) => {
  expect(parseInstagramHandle(text)).toBe("maya.makes");
});

it.each([
  "",
  "@",
  "Maya Lindqvist",
  "maya..makes",
  "a".repeat(31),
  "https://www.instagram.com/p/C8x1/",
  "https://example.com/maya",
  "instagram.com",
  "https://www.instagram.com/",
])("finds no handle in %j", (text) => {
  expect(parseInstagramHandle(text)).toBeNull();
});
