import { loadConfig } from "./config";
import { createPool } from "./database";
import { migrateDatabase } from "./migrations";

const pool = createPool(loadConfig());
try {
  console.log(`Migrations applied: ${await migrateDatabase(pool)}`);
} finally {
  await pool.end();
}
