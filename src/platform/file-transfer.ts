import { File } from "expo-file-system";

import type { FileTransfer } from "@/services/file-transfer";

// expo-file-system reports the HTTP status of a failed download only in its error message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function findHeader(headers: Record<string, string>, lowerCaseName: string): string | undefined {
  return Object.entries(headers).find(([name]) => name.toLowerCase() === lowerCaseName)?.[1];
}

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, fileUri, signal, onProgress }) {
    const response = await new File(fileUri).upload(url, {
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
    });
    const isJson = findHeader(response.headers, "content-type")?.startsWith("application/json");
    return {
      status: response.status,
      body: isJson ? JSON.parse(response.body) : response.body,
      retryAfterHeader: findHeader(response.headers, "retry-after"),
    };
  },

  async downloadFile({ url, headers, fileUri, signal, onProgress }) {
    const file = new File(fileUri);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          totalBytes > 0 && onProgress?.(bytesWritten / totalBytes),
      });
      return { status: 200 };
    } catch (error) {
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { status: Number(status) };
    }
  },
};
