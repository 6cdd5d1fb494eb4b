import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileStore } from "@/services/file-store";

/** iOS opens and writes existing files only. */
function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function prepareTarget(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  async getByteCount(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  getFreeByteCount: async () => Paths.availableDiskSpace,
  readFile: async (uri) => new File(uri).bytes(),
  writeFile: async (uri, bytes) => createEmptyFile(uri).write(bytes),
  async openForReading(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
  async openForWriting(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
  copyFile: async (sourceUri, targetUri) =>
    new File(sourceUri).copy(prepareTarget(targetUri), { overwrite: true }),
  moveFile: async (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTarget(targetUri), { overwrite: true }),
  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },
  async listDirectory(uri) {
    const directory = new Directory(uri);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },
};
