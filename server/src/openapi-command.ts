import { writeFile } from "node:fs/promises";

import { buildApp } from "./app";
import { loadConfig } from "./config";
import { createPool } from "./database";

// The pool connects on its first query, and describing the routes makes none.
const config = loadConfig({ LOG_LEVEL: "silent" });
const app = await buildApp({ config, pool: createPool(config) });
await app.ready();
await writeFile(new URL("../openapi.json", import.meta.url), JSON.stringify(app.swagger()));
await app.close();
