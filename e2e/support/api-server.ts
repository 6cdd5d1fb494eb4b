import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import pg from "pg";

/** Returns every row as text, in which `bytea` is hexadecimal, followed by every decoded `bytea` value. */
async function dumpDatabase(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const chunks: Buffer[] = [];
    const { rows: tables } = await client.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    for (const { tablename } of tables) {
      const { rows } = await client.query(`SELECT entry::text AS row_text, * FROM ${tablename} AS entry`);
      for (const row of rows)
        chunks.push(Buffer.from(row.row_text), ...Object.values(row).filter(Buffer.isBuffer));
    }
    return Buffer.concat(chunks);
  } finally {
    await client.end();
  }
}

function readFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
}

/** Runs the production build of the server on its own PostgreSQL database, at its most verbose log level. */
export async function startApiServer(previewUrl: string) {
  // The server workspace is ESM, which this CommonJS module can load only dynamically.
  const { createDeployment } = await import("../../server/test/support/server-processes");
  const { environment, startProcess, close } = await createDeployment({
    BROWSER_ORIGINS: previewUrl,
    LOG_LEVEL: "debug",
  });
  const { url, child } = await startProcess();
  const logChunks: Buffer[] = [];
  child.stdout?.on("data", (chunk) => logChunks.push(chunk));

  return {
    url,
    close,
    dumpDatabase: () => dumpDatabase(environment.DATABASE_URL),
    readMediaFiles: () => readFiles(environment.MEDIA_DIRECTORY),
    readLogs: () => Buffer.concat(logChunks),
  };
}

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;
