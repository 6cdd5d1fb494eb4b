import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { createHttpSender } from "./api-client";
import { createTestApp } from "./test-app";

export function listFiles(directory: string) {
  if (!existsSync(directory)) {
    return [];
  }
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Starts a test app on a free loopback port. */
export async function startTestServer(environment?: Record<string, string>) {
  const testApp = await createTestApp(environment);
  const { app, config, pool } = testApp;
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  const listStoredFiles = () => listFiles(config.MEDIA_DIRECTORY);

  /** Returns the rows of every table as text, in which `bytea` is hexadecimal. */
  async function dumpDatabase() {
    const { rows: tables } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const results = await Promise.all(
      tables.map(({ tablename }) => pool.query(`SELECT entry::text FROM ${tablename} AS entry`)),
    );
    return results.flatMap(({ rows }) => rows.map(({ entry }) => entry)).join("\n");
  }

  return { ...testApp, url, sendRequest: createHttpSender(url), listStoredFiles, dumpDatabase };
}
