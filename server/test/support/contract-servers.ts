import { afterAll, describe } from "vitest";

import { createInMemoryServer } from "../../../test/server/in-memory-server";
import { runPurge } from "../../src/purge";
import { finishRestore } from "../../src/restore";
import type { SendRequest } from "./api-client";
import { startTestServer } from "./test-server";

export const MEDIA_QUOTA_BYTES = 100_000;
export const RECORD_QUOTA_BYTES = 4_000_000;

interface ContractServer {
  sendRequest: SendRequest;
  clock: { now: number };
  runPurge(): Promise<void>;
  changeEpoch(): Promise<unknown>;
}

async function startInMemoryServer(): Promise<ContractServer> {
  const clock = { now: Date.UTC(2026, 0, 1) };
  const server = createInMemoryServer({
    getTime: () => clock.now,
    mediaQuotaBytes: MEDIA_QUOTA_BYTES,
    recordQuotaBytes: RECORD_QUOTA_BYTES,
  });
  return {
    clock,
    sendRequest: async (request) => server.handleRequest(request),
    runPurge: async () => server.runPurge(),
    changeEpoch: async () => server.changeEpoch(),
  };
}

async function startRealServer(): Promise<ContractServer> {
  const { app, clock, sendRequest, close } = await startTestServer({
    MEDIA_QUOTA_BYTES: String(MEDIA_QUOTA_BYTES),
    RECORD_QUOTA_BYTES: String(RECORD_QUOTA_BYTES),
  });
  afterAll(close);
  return { clock, sendRequest, runPurge: () => runPurge(app), changeEpoch: () => finishRestore(app) };
}

/** Defines the same tests for the in-memory server and for the real one. */
export function describeContract(defineTests: (server: ContractServer) => void) {
  describe("in-memory server", async () => defineTests(await startInMemoryServer()));
  describe("real server", async () => defineTests(await startRealServer()));
}
