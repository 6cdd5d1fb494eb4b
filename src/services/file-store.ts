export interface ReadableFile {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface WritableFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files. Store relative paths, never URIs: the documents directory moves with an iOS update.
 * Every write creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** Returns null when the file does not exist. */
  getByteCount(uri: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  readFile(uri: string): Promise<Uint8Array>;
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  openForReading(uri: string): Promise<ReadableFile>;
  openForWriting(uri: string): Promise<WritableFile>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** Returns an empty list when the directory does not exist. */
  listDirectory(uri: string): Promise<{ name: string; isDirectory: boolean }[]>;
}
