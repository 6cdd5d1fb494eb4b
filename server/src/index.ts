import closeWithGrace from "close-with-grace";

import { buildApp } from "./app";
import { loadConfig } from "./config";
import { createPool } from "./database";
import { prepareDatabase } from "./prepare-database";
import { schedulePurge } from "./purge";

const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = loadConfig();
const pool = createPool(config);
await prepareDatabase(pool);

const app = await buildApp({ config, pool });
pool.on("error", (error) => app.log.error({ err: error }, "idle PostgreSQL connection failed"));
const stopPurge = schedulePurge(app);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
  app.log[err ? "error" : "info"]({ err, signal }, "shutting down");
  await Promise.all([app.close(), stopPurge()]);
  await pool.end();
});

await app.listen({ host: config.HOST, port: config.PORT });
