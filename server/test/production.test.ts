import { execFile } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { promisify } from "node:util";

import { afterAll, beforeEach, expect, it, onTestFinished } from "vitest";

import { buildApp } from "../src/app";
import { loadConfig } from "../src/config";
import { createPool } from "../src/database";
import { UPLOAD_TIMEOUT_MS } from "../src/media/upload";
import { runPurge } from "../src/purge";
import { createHttpSender, createRegisteredClient } from "./support/api-client";
import { startPartialUpload } from "./support/partial-upload";
import { createDeployment, SERVER_DIRECTORY } from "./support/server-processes";
import { listFiles } from "./support/test-server";

const { environment, startProcess, close } = await createDeployment();
afterAll(close);
const firstServer = await startProcess();
beforeEach(() => rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true }));

async function startProcessWithUpload() {
  const { url, child } = await startProcess();
  const upload = startPartialUpload(url, await createRegisteredClient(createHttpSender(url)));
  await expect.poll(() => listFiles(environment.MEDIA_DIRECTORY)).toHaveLength(1);
  return { url, child, upload, exit: once(child, "exit") };
}

it("finishes a request in progress and exits cleanly on SIGTERM", async () => {
  const { url, child, upload, exit } = await startProcessWithUpload();

  child.kill("SIGTERM");
  await expect.poll(() => fetch(`${url}/health`).catch((error) => error)).toBeInstanceOf(Error);

  expect(await upload.finishUpload()).toMatchObject({ status: 201 });
  expect(await exit).toEqual([0, null]);
});

it("purges the partial file of an instance that was killed", async () => {
  const { child, exit } = await startProcessWithUpload();
  child.kill("SIGKILL");
  await exit;
  const config = loadConfig(environment);
  const pool = createPool(config);
  onTestFinished(() => pool.end());

  await runPurge(await buildApp({ config, pool, getTime: () => Date.now() + UPLOAD_TIMEOUT_MS }));

  expect(listFiles(environment.MEDIA_DIRECTORY)).toEqual([]);
});

it("reconnects after PostgreSQL ends its connections", async () => {
  const client = await createRegisteredClient(createHttpSender(firstServer.url));
  const pool = createPool(loadConfig(environment));
  onTestFinished(() => pool.end());

  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );

  await expect.poll(() => client.send("GET", "/account")).toMatchObject({ status: 200 });
});

it("changes the epoch with the restore command", async () => {
  const client = await createRegisteredClient(createHttpSender(firstServer.url));
  const { epoch } = await client.pullPage();

  await promisify(execFile)(process.execPath, ["dist/restore-command.js"], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });

  expect(await client.pullPage()).not.toMatchObject({ epoch });
});

it("suggests the world's towns on a new database", async () => {
  const client = await createRegisteredClient(createHttpSender(firstServer.url));

  const { body } = await client.send("GET", "/geo/suggest?q=Lisbon");

  expect(body).toHaveProperty("suggestions.0.name", "Lisbon");
});
