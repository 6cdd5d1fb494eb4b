import { createTestDatabase } from "@test/database";
import { addDateEntry, addProfile } from "@test/factories/journal";
import { TEST_START_TIME as NOW } from "@test/fakes/clock";

import { DAY_MS } from "@/domain/local-time";

import { listPersonOptions } from "./person-options";

it.each([
  ["", ["Łukasz", "Samira", "Sam"]],
  ["lukasz", ["Łukasz"]],
  ["SAM", ["Sam", "Samira"]],
  ["%", []],
  ["Søren", []],
])(
  "offers the unarchived people for %j, exact match and then most recent first",
  async (query, expectedNames) => {
    const database = await createTestDatabase();
    await addDateEntry(
      database,
      await addProfile(database, { name: "Łukasz", createdAt: NOW - 90 * DAY_MS }),
    );
    await addProfile(database, { name: "Samira", createdAt: NOW - 5 * DAY_MS });
    await addProfile(database, { name: "Sam", createdAt: NOW - 10 * DAY_MS });
    await addProfile(database, { name: "Søren", archived: true });

    const options = await listPersonOptions(database, query, NOW);

    expect(options.map(({ name }) => name)).toEqual(expectedNames);
  },
);
