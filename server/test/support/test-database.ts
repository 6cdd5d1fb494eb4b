import { randomBytes } from "node:crypto";

import pg from "pg";

import { loadConfig } from "../../src/config";

const { DATABASE_URL } = loadConfig();

async function runAdminStatement(sql: string) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `fondly_test_${randomBytes(8).toString("hex")}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => runAdminStatement(`DROP DATABASE ${name}`) };
}
