import path from "node:path";
import { parseArgs } from "node:util";

import { loadConfig } from "../config";
import { createPool } from "../database";
import { migrateDatabase } from "../migrations";
import type { ProgressListener } from "./import/features";
import { importRegion, removeRegion } from "./import/import-region";
import { listRegions } from "./regions";

const USAGE = `Usage: npm run geo:import -w server -- <region.osm.pbf> [--name <region>]
       npm run geo:import -w server -- --list
       npm run geo:import -w server -- --remove <region>`;
const PROGRESS_INTERVAL_MS = 2000;

function createProgressPrinter(): ProgressListener {
  let lastStage = "";
  let lastPrintTime = 0;
  return (stage, fraction) => {
    if (stage !== lastStage || Date.now() - lastPrintTime >= PROGRESS_INTERVAL_MS) {
      console.log(stage === lastStage ? `  ${Math.floor(fraction * 100)}%` : stage);
      lastStage = stage;
      lastPrintTime = Date.now();
    }
  };
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n  Cause: ${formatError(error.cause)}` : error.message;
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { name: { type: "string" }, list: { type: "boolean" }, remove: { type: "string" } },
  });
  if ([...positionals, values.list, values.remove].filter(Boolean).length !== 1) {
    throw new Error(USAGE);
  }

  const config = loadConfig();
  const pool = createPool(config);
  try {
    await migrateDatabase(pool);
    if (positionals[0]) {
      const { region, isReplacement } = await importRegion({
        pool,
        geoDirectory: config.GEO_DIRECTORY,
        // npm runs a workspace script in the workspace, and passes the caller's directory as INIT_CWD.
        filePath: path.resolve(process.env.INIT_CWD ?? "", positionals[0]),
        name: values.name,
        onProgress: createProgressPrinter(),
        onWarning: console.warn,
      });
      const counts = `${region.addressCount} addresses, ${region.streetCount} streets, ${region.venueCount} venues`;
      console.log(`${isReplacement ? "Replaced" : "Added"} region "${region.name}": ${counts}`);
    } else if (values.remove) {
      await removeRegion(pool, config.GEO_DIRECTORY, values.remove);
      console.log(`Removed region "${values.remove}"`);
    } else {
      console.table(await listRegions(pool));
    }
  } finally {
    await pool.end();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
