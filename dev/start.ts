// `npm run dev`: starts the API, Metro for a development build, and the browser preview.
import { concurrently, type ConcurrentlyCommandInput } from "concurrently";
import { Client } from "pg";

import { loadConfig } from "../server/src/config";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Returns why PostgreSQL cannot be used, or null when it can. */
async function findDatabaseProblem(connectionString: string): Promise<string | null> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 3000 });
  try {
    await client.connect();
    await client.end();
    return null;
  } catch (error) {
    return error instanceof Error && error.message !== "" ? error.message : "connection refused";
  }
}

async function startDevelopmentServers(): Promise<void> {
  const { DATABASE_URL, PORT } = loadConfig();
  const apiUrl = `http://localhost:${PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const expoEnvironment = { EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", EXPO_OFFLINE: "1" };

  const commands: ConcurrentlyCommandInput[] = [
    { name: "metro", command: `expo start --dev-client --port ${METRO_PORT}`, env: expoEnvironment },
    {
      name: "preview",
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ];

  console.log(`Preview: ${previewUrl}\nMetro:   http://localhost:${METRO_PORT}`);
  const databaseProblem = await findDatabaseProblem(DATABASE_URL);
  if (databaseProblem === null) {
    console.log(`API:     ${apiUrl}`);
    commands.push({
      name: "api",
      command: "npm run dev -w server",
      env: { BROWSER_ORIGINS: previewUrl },
    });
  } else {
    console.log(
      `API:     not started, because PostgreSQL at DATABASE_URL is unavailable (${databaseProblem}). The app runs as a guest.`,
    );
  }

  await concurrently(commands, { prefix: "name", prefixColors: ["auto"] }).result;
}

startDevelopmentServers().catch((error: unknown) => {
  // A failed command has already printed its own output.
  if (error instanceof Error) console.error(error.message);
  process.exitCode = 1;
});
