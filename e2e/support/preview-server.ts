import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

const BUILD_DIRECTORY = path.resolve(__dirname, "../../dev/dist");

/** Serves the built preview on a free loopback port. */
export async function startPreviewServer() {
  if (!existsSync(BUILD_DIRECTORY)) throw new Error('dev/dist is missing. Run "npm run build -w dev" first.');

  const server = createServer(sirv(BUILD_DIRECTORY, { single: true, dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
