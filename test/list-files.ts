import { readdirSync, statSync } from "node:fs";
import path from "node:path";

/** Returns every file of a simulated phone, as "documents/..." or "cache/...". */
export function listFiles({ rootDirectory }: { rootDirectory: string }) {
  return readdirSync(rootDirectory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => statSync(path.join(rootDirectory, relativePath)).isFile())
    .sort();
}
