// `npm run dev`: starts the API, Metro for a development build, and the browser preview.
import { concurrently, type ConcurrentlyCommandInput } from "concurrently";

import { type Config, loadConfig } from "../server/src/config";
import { assertDatabaseReachable, createPool } from "../server/src/database";
import { migrateDatabase } from "../server/src/migrations";
import { importSampleTown } from "./geo/import-sample-town";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// Keeps the Expo CLI from contacting Expo's services and from opening or downloading its developer tools.
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Migrates the database and imports the sample town. Returns false when PostgreSQL is unreachable. */
async function prepareDatabase(config: Config): Promise<boolean> {
  const pool = createPool(config);
  try {
    const [connection] = await Promise.allSettled([assertDatabaseReachable(pool)]);
    if (connection.status === "rejected") return false;
    await migrateDatabase(pool);
    await importSampleTown(pool, config.GEO_DIRECTORY);
    return true;
  } finally {
    await pool.end();
  }
}

async function startDevelopmentServers(): Promise<void> {
  const config = loadConfig();
  const apiUrl = `http://localhost:${config.PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const commands: ConcurrentlyCommandInput[] = [
    { name: "metro", command: `expo start --dev-client --port ${METRO_PORT}`, env: EXPO_ENVIRONMENT },
    {
      name: "preview",
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ];

  if (await prepareDatabase(config)) {
    commands.push({ name: "api", command: "npm run dev -w server", env: { BROWSER_ORIGINS: previewUrl } });
    console.log(`API:     ${apiUrl}`);
  } else {
    console.log(
      "API:     not started: cannot connect to PostgreSQL at DATABASE_URL. The app runs as a guest.",
    );
  }
  console.log(`Metro:   http://localhost:${METRO_PORT}\nPreview: ${previewUrl}`);

  await concurrently(commands, { prefix: "name", prefixColors: ["auto"] }).result;
}

startDevelopmentServers().catch((error: unknown) => {
  // A failed command rejects with a list of exit events, and has already printed its own output.
  if (error instanceof Error) console.error(error);
  process.exitCode = 1;
});
