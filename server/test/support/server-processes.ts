import { exec, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { createTestDatabase } from "./test-database";

export const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
}

function waitForUrl(child: ChildProcess, output: NodeJS.ReadableStream) {
  return new Promise<string>((resolve, reject) => {
    child.once("exit", (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(output).on("line", (line) => {
      const url = line.match(/Server listening at (http:[^"]+)/)?.[1];
      if (url) {
        resolve(url);
      }
    });
  });
}

/** Builds the production bundle, and prepares a database and a media directory for its processes to share. */
export async function createDeployment(settings: Record<string, string> = {}) {
  await promisify(exec)("npm run build", { cwd: SERVER_DIRECTORY });
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "fondly-deployment-"));
  const environment = {
    HOST: "127.0.0.1",
    PORT: "0",
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
    GEO_DIRECTORY: path.join(dataDirectory, "geo"),
    // Every simulated device has the same address.
    ANONYMOUS_REQUESTS_PER_MINUTE: "100000",
    ...settings,
  };
  const processes: { child: ChildProcess; exit: Promise<unknown> }[] = [];

  async function startProcess(): Promise<ServerProcess> {
    const child = spawn(process.execPath, ["--enable-source-maps", "dist/index.js"], {
      cwd: SERVER_DIRECTORY,
      env: environment,
      stdio: ["ignore", "pipe", "inherit"],
    });
    processes.push({ child, exit: once(child, "exit") });
    return { child, url: await waitForUrl(child, child.stdout) };
  }

  async function close() {
    for (const { child, exit } of processes) {
      child.kill("SIGKILL");
      await exit;
    }
    await database.drop();
    await rm(dataDirectory, { recursive: true });
  }

  return { environment, startProcess, close };
}
