import type { FileStore } from "@/services/file-store";

const ROOT_URL = `${location.origin}/preview-files`;

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/file-service-worker.js");
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    registration.active?.postMessage("claim");
  });
}

/** Keeps files in Cache Storage. A service worker serves them, so their URIs load in images and videos. */
export async function createBrowserFileStore(): Promise<FileStore> {
  await startServiceWorker();
  const cache = await caches.open("preview-files");

  async function readBlob(uri: string): Promise<Blob> {
    const response = await cache.match(uri);
    if (!response) throw new Error(`No file exists at uri ${uri}`);
    return response.blob();
  }

  function writeChunks(uri: string, chunks: Uint8Array[]): Promise<void> {
    return cache.put(uri, new Response(new Blob(chunks.map((chunk) => chunk.slice()))));
  }

  async function listRelativePaths(directoryUri: string): Promise<{ uri: string; relativePath: string }[]> {
    const prefix = directoryUri.replace(/\/?$/, "/");
    const requests = await cache.keys();
    return requests
      .filter(({ url }) => url.startsWith(prefix))
      .map(({ url }) => ({ uri: url, relativePath: url.slice(prefix.length) }));
  }

  async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
    await cache.put(targetUri, new Response(await readBlob(sourceUri)));
  }

  return {
    getDocumentUri: (relativePath) => `${ROOT_URL}/documents/${relativePath}`,
    getCacheUri: (relativePath) => `${ROOT_URL}/cache/${relativePath}`,
    getByteCount: async (uri) => ((await cache.match(uri)) ? (await readBlob(uri)).size : null),
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    readFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    writeFile: (uri, bytes) => writeChunks(uri, [bytes]),
    async openForReading(uri) {
      const blob = await readBlob(uri);
      return {
        byteCount: blob.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: () => Promise.resolve(),
      };
    },
    async openForWriting(uri) {
      const chunks: Uint8Array[] = [];
      return {
        appendBytes: async (bytes) => void chunks.push(bytes.slice()),
        close: () => writeChunks(uri, chunks),
      };
    },
    copyFile,
    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      await cache.delete(sourceUri);
    },
    deleteFile: async (uri) => void (await cache.delete(uri)),
    async deleteDirectory(directoryUri) {
      for (const { uri } of await listRelativePaths(directoryUri)) await cache.delete(uri);
    },
    async listDirectory(directoryUri) {
      const files = await listRelativePaths(directoryUri);
      const entryNames = new Set(files.map(({ relativePath }) => relativePath.replace(/\/.*/, "/")));
      return [...entryNames].map((name) => ({
        name: decodeURIComponent(name.replace("/", "")),
        isDirectory: name.endsWith("/"),
      }));
    },
  };
}
