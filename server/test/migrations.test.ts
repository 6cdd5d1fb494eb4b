import { readdir } from "node:fs/promises";

import { expect, it, onTestFinished } from "vitest";

import { createPool } from "../src/database";
import { migrateDatabase } from "../src/migrations";
import { createTestDatabase } from "./support/test-database";

it("applies each migration once when several instances start together", async () => {
  const database = await createTestDatabase();
  const pool = createPool({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 3 });
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });
  const migrationFiles = await readdir(new URL("../migrations", import.meta.url));

  const appliedCounts = await Promise.all([1, 2, 3].map(() => migrateDatabase(pool)));

  expect(appliedCounts.toSorted()).toEqual([0, 0, migrationFiles.length]);
});

it("names PostgreSQL and DATABASE_URL when it cannot connect", async () => {
  const database = await createTestDatabase();
  await database.drop();
  const pool = createPool({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 1 });
  onTestFinished(() => pool.end());

  await expect(migrateDatabase(pool)).rejects.toThrow(/PostgreSQL.*DATABASE_URL/);
});
