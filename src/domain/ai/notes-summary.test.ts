import fc from "fast-check";

import { summarizeNotes } from "./notes-summary";

function redactNote(note: string, terms = {}) {
  return summarizeNotes([note], { names: [], contacts: [], addresses: [], ...terms }).slice(2);
}

it.each([
  [
    "Maya Chen",
    "Maya Chen was late, but MAYA and chen laughed",
    "[name] was late, but [name] and [name] laughed",
  ],
  ["Maya", "Maya's dog, Maya’s cat, mayas car", "[name]'s dog, [name]’s cat, [name] car"],
  ["Maya", "mayaaaa #DateWithMaya, Maya2", "[name] #DateWith[name], [name]2"],
  ["Maya", "Ｍａｙａ and Ma\u200bya", "[name] and [name]"],
  ["𝓜𝓪𝔂𝓪 🌸", "Maya cooked", "[name] cooked"],
  ["Álvaro", "alvaro, A\u0301lvaro", "[name], [name]"],
  ["Zoe", "Zoë at the zoo", "[name] at the zoo"],
  ["Søren Müller", "Soren, Soeren, Mueller", "[name], [name], [name]"],
  ["İpek Işık", "ipek, Isik", "[name], [name]"],
  ["Mary-Jane O'Brien", "Mary-Jane, maryjane, O’Brien, obrien", "[name], [name], [name], [name]"],
  ["Alexandra", "Alex paid", "[name] paid"],
  ["Al", "Al also had salad", "[name] also had salad"],
  ["Sam from the gym", "The same walk from the park with Sam", "The same walk from the park with [name]"],
  ["J", "J just smiled", "[name] just smiled"],
  ["J.D.", "JD and J.D. smiled", "[name] and [name] smiled"],
  ["Łukasz", "Kolacja z Łukaszem", "Kolacja z [name]"],
  ["Маша", "Ужин с Машей, у маши кот", "Ужин с [name], у [name] кот"],
  ["Оля", "Гуляли с Олей", "Гуляли с [name]"],
  ["Νίκος", "Καφές με τον Νίκο", "Καφές με τον [name]"],
  ["王小明", "和小明吃饭,王小明很开心", "和[name]吃饭,[name]很开心"],
  ["田中さくら", "さくらちゃんと田中さんの家", "[name]ちゃんと[name]さんの家"],
  ["Maya", "今日はMayaと映画", "今日は[name]と映画"],
  ["김민준", "민준이랑 영화", "[name]이랑 영화"],
  ["نور", "أنا ونُور", "أنا و[name]"],
  ["דנה", "קניתי לדנה פרחים", "קניתי ל[name] פרחים"],
  ["प्रिया", "प्रिया के साथ चाय", "[name] के साथ चाय"],
  ["สมชาย", "กินข้าวกับสมชายสนุก", "กินข้าวกับ[name]สนุก"],
  ["🦊", "Dinner with 🦊", "Dinner with [name]"],
])("removes the name %s from %s", (name, note, expected) => {
  expect(redactNote(note, { names: [name] })).toBe(expected);
});

it.each([
  "+1 (415) 555-0132",
  "415.555.0132",
  "06 12 34 56 78",
  "٠٥٠١٢٣٤٥٦٧",
  "０９０－１２３４－５６７８",
  "m.chen+dates@example.co.uk",
  "mchen at example dot com",
  "mchen(at)example.com",
  "@wander.er",
  "wander_er",
  "https://maps.example.com/@41.2,-77.7?q=(a)",
  "www.example.com",
  "instagram.com/wanderer",
])("removes the contact detail %s", (detail) => {
  expect(redactNote(`Got ${detail} today`)).toBe("Got [contact] today");
});

it("removes a handle that looks like a word when it is labeled or saved", () => {
  expect(redactNote("snap: sunnyside, also Moonchild", { contacts: ["moonchild"] })).toBe(
    "snap: [contact], also [contact]",
  );
});

it.each([
  "48 Elm Avenue",
  "48 elm st",
  "221B Baker Street, NW1 6XE",
  "350 W. 42nd St, Apt 4B, NY 10036",
  "Ocean Drive",
  "12 rue de Rivoli",
  "Calle Mayor 5",
  "Hauptstraße 5",
  "Berliner Str. 12",
  "ул. Ленина 7",
  "南京路100号",
  "테헤란로 152",
])("removes the address %s", (address) => {
  expect(redactNote(`met at ${address} today`)).toBe("met at [address] today");
});

it("removes the parts of a saved address, whatever its format", () => {
  const addresses = ["7 Larkspur Rise, Alderbrook, IN"];
  expect(redactNote("Lives in alderbrook on larkspur rise", { addresses })).toBe(
    "Lives in [address] on [address]",
  );
});

it.each([
  "Dinner at 7:30, then a 20 minute drive. Split $84.50, 9/10!",
  "Loved the pasta at Osteria Nove (e.g. the gnocchi)... again in 2027?",
  "Dinner at home.It was fun",
  "Talked for 3 hours about street food and a road trip.",
])("keeps the ordinary note %s", (note) => {
  expect(redactNote(note, { names: ["Maya", "Theo"] })).toBe(note);
});

it("truncates a long note after removing names", () => {
  const summary = redactNote(`${"x".repeat(295)} Bartholomew ${"y ".repeat(9000)}`, {
    names: ["Bartholomew"],
  });
  expect(summary).toBe(`${"x".repeat(295)} [nam…`);
});

it("leaves no part of a name, wherever a long link puts it", () => {
  for (let linkLength = 950; linkLength < 1010; linkLength++) {
    const note = `https://${"x".repeat(linkLength)} bartholomew laughed`;
    expect(redactNote(note, { names: ["Bartholomew"] })).not.toContain("ba");
  }
});

it("leaves no name in any letter case, between any punctuation", () => {
  const nameArbitrary = fc.stringMatching(/^[b-dfghj-lñøżжшλ]{3,12}$/);
  const separatorArbitrary = fc.constantFrom(" ", "\n", "(", "“", "/", "—", "…", "😍", "の", "1");
  fc.assert(
    fc.property(nameArbitrary, separatorArbitrary, separatorArbitrary, (name, before, after) => {
      const summary = redactNote(`so${before}${name.toUpperCase()}${after}so`, { names: [name] });
      expect(summary.toLowerCase()).not.toContain(name);
    }),
    { seed: 1, numRuns: 200 },
  );
});
