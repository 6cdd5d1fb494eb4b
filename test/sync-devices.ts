// Simulated phones that run the sync engine without screens, under fake timers.
import { randomUUID } from "node:crypto";

import type { Transaction } from "@/db/database";
import { openDatabase } from "@/db/open-database";
import { findRecord, updateRecord } from "@/db/records";
import { FIELD_SCHEMAS, SYNCED_TABLES } from "@/db/synced-tables";
import { createSyncEngine } from "@/sync/sync-engine";

import { signInTestDevices } from "./factories/account";
import { addProfile } from "./factories/journal";
import { addKeyedMedia } from "./factories/vault";
import { TEST_START_TIME } from "./fakes/clock";
import { createFakeServices } from "./fakes/services";
import type { ServerResponse } from "./server/state";

export const UPLOAD_URL = "/media?";

beforeEach(() => void jest.useFakeTimers({ now: TEST_START_TIME }));
afterEach(() => jest.clearAllTimers());

/** Lets background work finish without advancing the time. */
export async function waitForBackgroundWork() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Moves every clock forward without firing a timer. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

export async function createSyncDevice({ clockOffsetMs = 0 } = {}) {
  const services = createFakeServices({ clock: { now: () => Date.now() + clockOffsetMs } });
  const database = await openDatabase(services);
  const device = {
    services,
    database,
    engine: createSyncEngine(services, database),
    /** `whileStopped` runs between the termination and the next launch. */
    async restartApp(whileStopped?: () => unknown) {
      stopEngine();
      await whileStopped?.();
      device.engine = createSyncEngine(services, database);
      stopEngine = device.engine.startEngine();
      await waitForBackgroundWork();
    },
    runWrite<Parameters extends unknown[], Result>(
      write: (transaction: Transaction, ...parameters: Parameters) => Promise<Result>,
      ...parameters: Parameters
    ) {
      return database.runTransaction((transaction) => write(transaction, ...parameters));
    },
  };
  let stopEngine = device.engine.startEngine();
  await waitForBackgroundWork();
  return device;
}

type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Two devices of one account, both up to date. */
export async function createSyncedPair(tabletOptions?: { clockOffsetMs: number }) {
  const phone = await createSyncDevice();
  const tablet = await createSyncDevice(tabletOptions);
  const server = await signInTestDevices(phone, tablet);
  await waitForBackgroundWork();
  const [account] = server.state.accounts.values();
  return { phone, tablet, server, account };
}

/** The photo is on the phone, and nothing is synced yet. */
export async function createPairWithPhoto(addItem = addKeyedMedia, overrides = {}) {
  const pair = await createSyncedPair();
  const profileId = await addProfile(pair.phone.database);
  const remoteKey = randomUUID();
  const photo = await addItem(pair.phone, profileId, { remoteKey, ...overrides });
  return { ...pair, profileId, photo, remoteKey, originalUrl: `/media/${remoteKey}` };
}

/** Syncs one device after another, media included, and expects each sync to complete. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const { engine } of devices) {
    expect(await engine.syncNow()).toBe(true);
    await waitForBackgroundWork();
  }
}

export function renameProfile(device: SyncDevice, profileId: string, name: string) {
  return device.runWrite(updateRecord, "profiles", profileId, { name });
}

/** Returns undefined when the profile is missing or deleted. */
export async function readProfileName({ database }: SyncDevice, profileId: string) {
  return (await findRecord(database, "profiles", profileId))?.name;
}

/** Returns everything that syncs, by table. */
export async function dumpJournal({ database }: SyncDevice) {
  const dump: Record<string, unknown[]> = {};
  for (const table of SYNCED_TABLES) {
    const columns = ["id", "updatedAt", "deletedAt", "isDirty", ...Object.keys(FIELD_SCHEMAS[table].shape)];
    dump[table] = await database.selectRows(`SELECT ${columns.join()} FROM ${table} ORDER BY id`);
  }
  for (const table of ["tombstones", "wrapped_years"]) {
    dump[table] = await database.selectRows(`SELECT * FROM ${table} ORDER BY 1`);
  }
  return dump;
}

export function listRequests({ services }: SyncDevice, urlPart: string) {
  return services.network.server.requests.filter(({ url }) => url.includes(urlPart));
}

type Interceptor = (deliver: () => ServerResponse) => ServerResponse | Promise<ServerResponse>;

/** Intercepts the device's requests whose URL contains `urlPart`. Returns a mock that counts them. */
export function interceptRequests({ services }: SyncDevice, urlPart: string, interceptor: Interceptor) {
  const interceptorMock = jest.fn(interceptor);
  services.network.interceptRequest = ({ url }, deliver) =>
    url.includes(urlPart) ? interceptorMock(deliver) : deliver();
  return interceptorMock;
}

export function interceptNextRequest(device: SyncDevice, urlPart: string, interceptor: Interceptor) {
  interceptRequests(device, urlPart, (deliver) => deliver()).mockImplementationOnce(interceptor);
}

/** Runs `action` after the server has handled the next matching request, and before the device gets the response. */
export function runBeforeNextResponse(device: SyncDevice, urlPart: string, action: () => unknown) {
  interceptNextRequest(device, urlPart, async (deliver) => {
    const response = deliver();
    await action();
    return response;
  });
}

export function dropConnection(): never {
  throw new Error("The connection was reset");
}
