// Files are named by a random id from the server, so no client input reaches a path and no name is reused.
import { mkdir, open, readdir, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";

import { uuidSchema } from "@fondly/api-contract";

const PRIVATE_DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

function getFilePath(mediaDirectory: string, fileId: string): string {
  return path.join(mediaDirectory, fileId.slice(0, 2), fileId);
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory handle.
  if (process.platform === "win32") {
    return;
  }
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Streams `content` to a new file, and resolves when the file and its directory entry are on disk. */
export async function writeStoredFile(
  mediaDirectory: string,
  fileId: string,
  content: Readable,
): Promise<void> {
  const filePath = getFilePath(mediaDirectory, fileId);
  await mkdir(path.dirname(filePath), PRIVATE_DIRECTORY_OPTIONS);
  const handle = await open(filePath, "wx", 0o600);
  try {
    await writeFile(handle, content);
    await handle.sync();
  } finally {
    await handle.close();
  }
  await syncDirectory(path.dirname(filePath));
}

export async function openStoredFile(mediaDirectory: string, fileId: string): Promise<Readable> {
  const handle = await open(getFilePath(mediaDirectory, fileId));
  return handle.createReadStream();
}

/** Returns whether the file exists and has exactly `byteCount` bytes. */
export async function isStoredFileComplete(
  mediaDirectory: string,
  { fileId, byteCount }: { fileId: string; byteCount: number },
): Promise<boolean> {
  try {
    return (await stat(getFilePath(mediaDirectory, fileId))).size === byteCount;
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ENOENT") {
      return false;
    }
    throw error;
  }
}

/** Yields the ids of the files on disk, one subdirectory at a time. */
export async function* listStoredFileIds(mediaDirectory: string): AsyncGenerator<string[]> {
  await mkdir(mediaDirectory, PRIVATE_DIRECTORY_OPTIONS);
  const subdirectories = (await readdir(mediaDirectory)).filter((name) => /^[0-9a-f]{2}$/.test(name));
  for (const subdirectory of subdirectories) {
    const fileNames = await readdir(path.join(mediaDirectory, subdirectory));
    yield fileNames.filter((fileName) => uuidSchema.safeParse(fileName).success);
  }
}

export async function removeStoredFile(mediaDirectory: string, fileId: string): Promise<void> {
  await rm(getFilePath(mediaDirectory, fileId), { force: true });
}
