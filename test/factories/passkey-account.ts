import { createKeyRing } from "@/crypto/key-ring";
import type { Database } from "@/db/database";
import { createAccount, prepareAccountSecret } from "@/features/account/flows/create-account";
import { createSyncEngine } from "@/sync/sync-engine";

import type { FakeServices } from "../fakes/services";

interface Device {
  services: FakeServices;
  database: Database;
}

/** The engine is not started, so nothing syncs in the background. */
export function createAccountContext({ services, database }: Device) {
  return {
    services,
    database,
    keyRing: createKeyRing(database, services),
    engine: createSyncEngine(services, database),
  };
}

/** Creates an account through the passkey ceremony, and returns its root secret. */
export async function createPasskeyAccount(device: Device) {
  const context = createAccountContext(device);
  const secret = await prepareAccountSecret(context);
  await createAccount(context, secret);
  return secret;
}

/** Gives `target` the server, the passkeys and the PRF support of `source`. */
export function sharePasskeys(source: Device, target: Device) {
  target.services.network.server = source.services.network.server;
  Object.assign(target.services.credentialProvider, source.services.credentialProvider);
}

/** The server handles each request whose URL ends with `path`, but the device receives no response. */
export function dropResponses({ services }: Device, path: string) {
  return jest.spyOn(services.network, "interceptRequest").mockImplementation((request, deliver) => {
    const response = deliver();
    if (request.url.endsWith(path)) throw new Error(`The response of ${path} was dropped`);
    return response;
  });
}

export async function listProfileNames({ database }: Device) {
  const rows = await database.selectRows<{ name: string }>("SELECT name FROM profiles ORDER BY name");
  return rows.map(({ name }) => name);
}
