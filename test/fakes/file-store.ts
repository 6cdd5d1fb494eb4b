import fs from "node:fs";
import path from "node:path";

import type { FileStore } from "@/services/file-store";

import { createTemporaryDirectory } from "../temporary-directory";

const toPath = (uri: string) => uri.replace(/^file:\/\//, "");

function prepareTarget(uri: string) {
  fs.mkdirSync(path.dirname(toPath(uri)), { recursive: true });
  return toPath(uri);
}

/** Real files under `rootDirectory`. The calls are synchronous, so that they also finish under fake timers. */
export function createNodeFileStore(
  rootDirectory = createTemporaryDirectory(),
): FileStore & { rootDirectory: string } {
  return {
    rootDirectory,
    getDocumentUri: (relativePath) => `file://${path.join(rootDirectory, "documents", relativePath)}`,
    getCacheUri: (relativePath) => `file://${path.join(rootDirectory, "cache", relativePath)}`,
    getByteCount: async (uri) => fs.statSync(toPath(uri), { throwIfNoEntry: false })?.size ?? null,
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    readFile: async (uri) => new Uint8Array(fs.readFileSync(toPath(uri))),
    writeFile: async (uri, bytes) => fs.writeFileSync(prepareTarget(uri), bytes),
    async openForReading(uri) {
      const descriptor = fs.openSync(toPath(uri), "r");
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openForWriting(uri) {
      const descriptor = fs.openSync(prepareTarget(uri), "w");
      return {
        appendBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    copyFile: async (sourceUri, targetUri) => fs.copyFileSync(toPath(sourceUri), prepareTarget(targetUri)),
    moveFile: async (sourceUri, targetUri) => fs.renameSync(toPath(sourceUri), prepareTarget(targetUri)),
    deleteFile: async (uri) => fs.rmSync(toPath(uri), { force: true }),
    deleteDirectory: async (uri) => fs.rmSync(toPath(uri), { force: true, recursive: true }),
    async listDirectory(uri) {
      if (!fs.existsSync(toPath(uri))) return [];
      return fs
        .readdirSync(toPath(uri), { withFileTypes: true })
        .map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
  };
}
