import { loadConfig } from "./config";
import { createPool } from "./database";
import { migrateDatabase } from "./migrations";
import { finishRestore } from "./restore";

const config = loadConfig();
const pool = createPool(config);
try {
  await migrateDatabase(pool);
  const summary = await finishRestore({ config, pool, getTime: Date.now });
  console.log(`Accounts with a new epoch: ${summary.accountCount}`);
  console.log(`Files missing from ${config.MEDIA_DIRECTORY}: ${summary.missingFileCount}`);
  console.log(`Files unknown to the database, to be removed in 30 days: ${summary.unknownFileCount}`);
} finally {
  await pool.end();
}
