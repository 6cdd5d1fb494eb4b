import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { FastifyInstance } from "fastify";

import { buildApp } from "../../src/app";
import { createSession } from "../../src/auth/sessions";
import { loadConfig } from "../../src/config";
import { createPool } from "../../src/database";
import { migrateDatabase } from "../../src/migrations";
import { createTestDatabase } from "./test-database";

/** Builds the app on its own migrated database and temporary directories. `close` removes them all. */
export async function createTestApp(environment: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "fondly-server-"));
  const config = loadConfig({
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
    GEO_DIRECTORY: path.join(dataDirectory, "geo"),
    ACCOUNT_REQUESTS_PER_MINUTE: "100000",
    ANONYMOUS_REQUESTS_PER_MINUTE: "100000",
    ...environment,
  });
  const pool = createPool(config);
  await migrateDatabase(pool);

  const clock = { now: Date.UTC(2026, 0, 1) };
  const logLines: string[] = [];
  const app = await buildApp({
    config,
    pool,
    getTime: () => clock.now,
    logStream: { write: (line) => logLines.push(line) },
  });

  async function close() {
    await app.close();
    await pool.end();
    await database.drop();
    await rm(dataDirectory, { recursive: true });
  }
  return { app, config, pool, clock, logLines, close };
}

/** Inserts an account with a verified session, and returns the headers that authenticate as it. */
export async function createSessionHeaders({ pool, getTime }: FastifyInstance) {
  const accountId = randomUUID();
  const passkeyId = randomUUID();
  await pool.query("INSERT INTO accounts (id, recovery_token_hash, created_at) VALUES ($1, $2, $3)", [
    accountId,
    randomBytes(32),
    getTime(),
  ]);
  await pool.query(
    "INSERT INTO passkeys (id, account_id, public_key, signature_count) VALUES ($1, $2, '', 0)",
    [passkeyId, accountId],
  );
  const token = await createSession(pool, { accountId, passkeyId, isSecretVerified: true }, getTime());
  return { authorization: `Bearer ${token}` };
}
