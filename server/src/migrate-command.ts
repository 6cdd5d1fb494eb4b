import { loadConfig } from "./config";
import { createPool } from "./database";
import { indexWorldTowns } from "./geo/town-index";
import { migrateDatabase } from "./migrations";

const pool = createPool(loadConfig());
try {
  console.log(`Migrations applied: ${await migrateDatabase(pool)}`);
  await indexWorldTowns(pool);
} finally {
  await pool.end();
}
