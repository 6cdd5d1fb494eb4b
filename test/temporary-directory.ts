import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const createdDirectories: string[] = [];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "fondly-test-"));
  createdDirectories.push(directory);
  return directory;
}

export function deleteTemporaryDirectories() {
  for (const directory of createdDirectories.splice(0)) rmSync(directory, { recursive: true, force: true });
}
