import { SYNC_COLUMNS } from "./sync-columns";

export const SETTING_TABLES = `
  CREATE TABLE settings (
    ${SYNC_COLUMNS},
    key TEXT NOT NULL,
    value TEXT NOT NULL
  );

  CREATE TABLE device_settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
`;
