import type { Database } from "@/db/database";

import type { SyncProgress } from "../sync-status";
import type { RemoteJournal } from "./remote-journal";

export interface RecordSyncContext {
  database: Database;
  remoteJournal: RemoteJournal;
  onProgress?(progress: SyncProgress): void;
}
