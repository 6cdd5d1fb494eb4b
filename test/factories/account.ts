import { randomUUID } from "node:crypto";

import { createKeyRing } from "@/crypto/key-ring";
import type { RootSecret } from "@/crypto/root-secret";
import type { Database } from "@/db/database";
import { createSyncEngine, type SyncEngine } from "@/sync/sync-engine";

import type { FakeServices } from "../fakes/services";
import { createAccount, findAccount, startSession } from "../server/auth-routes";
import type { InMemoryServer } from "../server/in-memory-server";

interface Device {
  services: FakeServices;
  database: Database;
  /** Without it, the session is only stored, and sync starts with the app. */
  engine?: SyncEngine;
}

/** Returns a verified session of the account that uses `secret`, without a passkey ceremony. */
function createServerSession({ state }: InMemoryServer, { recoveryToken }: RootSecret) {
  const account = findAccount(state, recoveryToken) ?? createAccount(state, randomUUID(), recoveryToken);
  return startSession(state, { account, publicKey: new Uint8Array(), wrappedSecret: null }, true).body;
}

/** Signs the devices in to one account, on the first device's server and with its root secret. */
export async function signInTestDevices(firstDevice: Device, ...otherDevices: Device[]) {
  const { server } = firstDevice.services.network;
  const secret = await createKeyRing(firstDevice.database, firstDevice.services).ensureRootSecret();
  for (const { services, database, engine } of [firstDevice, ...otherDevices]) {
    services.network.server = server;
    await createKeyRing(database, services).replaceRootSecret(secret);
    await (engine ?? createSyncEngine(services, database)).startSession(createServerSession(server, secret));
  }
  return server;
}

/** Syncs the records of signed-in devices whose app is not running, one device after another. */
export async function syncTestDevices(...devices: Device[]) {
  for (const { services, database } of devices) {
    const engine = createSyncEngine(services, database);
    const stopEngine = engine.startEngine();
    const isComplete = await engine.syncNow();
    const { phase } = engine.status.getValue();
    stopEngine();
    if (!isComplete) throw new Error(`The sync ended in phase ${phase}`);
  }
}
