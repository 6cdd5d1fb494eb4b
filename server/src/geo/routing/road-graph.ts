import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, rm, symlink } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";

import { getTileBuilderPath } from "./valhalla";

// The builder logs no percentage, but names these source files as it completes its stages.
const BUILD_STAGES = [
  "pbfgraphparser",
  "graphbuilder",
  "graphenhancer",
  "hierarchybuilder",
  "graphvalidator",
];
const ERROR_LOG_LINE_COUNT = 5;
const INPUT_FILE_NAME = "input.osm.pbf";

export function getRoadGraphDirectory(geoDirectory: string, regionId: string): string {
  return path.join(geoDirectory, regionId);
}

export function deleteRoadGraph(geoDirectory: string, regionId: string): Promise<void> {
  return rm(getRoadGraphDirectory(geoDirectory, regionId), { recursive: true, force: true });
}

async function runTileBuilder(tileDirectory: string, onProgress: (fraction: number) => void): Promise<void> {
  const config = {
    logging: { type: "std_err", color: false },
    mjolnir: {
      tile_dir: tileDirectory,
      include_bicycle: false,
      include_pedestrian: false,
      data_processing: { use_admin_db: false },
    },
  };
  const builder = spawn(getTileBuilderPath(), ["--inline-config", JSON.stringify(config), INPUT_FILE_NAME], {
    cwd: tileDirectory,
    stdio: ["ignore", "ignore", "pipe"],
  });

  let lastLogLines: string[] = [];
  createInterface(builder.stderr).on("line", (line) => {
    lastLogLines = [...lastLogLines, line].slice(-ERROR_LOG_LINE_COUNT);
    const stageIndex = BUILD_STAGES.findIndex((stage) => line.includes(`${stage}.cc`));
    if (stageIndex >= 0) onProgress((stageIndex + 1) / BUILD_STAGES.length);
  });
  const [exitCode, signal] = await once(builder, "close");
  if (exitCode !== 0) {
    throw new Error(`valhalla_build_tiles exited with ${signal ?? exitCode}:\n${lastLogLines.join("\n")}`);
  }
}

/** Builds Valhalla's tiles from the PBF file at `filePath`. A failed build leaves no files. */
export async function buildRoadGraph(
  geoDirectory: string,
  regionId: string,
  filePath: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const tileDirectory = getRoadGraphDirectory(geoDirectory, regionId);
  onProgress(0);
  await mkdir(tileDirectory, { recursive: true });
  try {
    // The builder detects the format by extension and splits its argument at commas.
    const linkPath = path.join(tileDirectory, INPUT_FILE_NAME);
    await symlink(path.resolve(filePath), linkPath);
    await runTileBuilder(tileDirectory, onProgress);
    await rm(linkPath);
  } catch (error) {
    await deleteRoadGraph(geoDirectory, regionId);
    throw error;
  }
}
