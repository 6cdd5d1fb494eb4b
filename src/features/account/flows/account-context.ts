import type { KeyRing } from "@/crypto/key-ring";
import type { RootSecret } from "@/crypto/root-secret";
import type { Database } from "@/db/database";
import type { Services } from "@/services/services";
import type { SyncEngine } from "@/sync/sync-engine";

export interface AccountContext {
  services: Services;
  database: Database;
  keyRing: KeyRing;
  engine: SyncEngine;
}

/** A session whose root secret the server has verified. The device stores neither until `joinAccount`. */
export interface VerifiedSession {
  token: string;
  accountId: string;
  secret: RootSecret;
}
