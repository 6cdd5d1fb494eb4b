import axios, { type AxiosAdapter } from "axios";

import { type ApiClient, createApiClient } from "@/services/api-client";
import type { FileTransfer } from "@/services/file-transfer";
import type { Services } from "@/services/services";

/** A browser test stores the address of its own server under this localStorage key. */
const API_URL_STORAGE_KEY = "preview-api-url";

/** The real client over the browser's network. It holds a transferred file in memory. */
export function createBrowserApiClient({
  secureStore,
  fileStore,
  isOnline,
}: Pick<Services, "secureStore" | "fileStore" | "isOnline">): ApiClient {
  const adapter: AxiosAdapter = (config) =>
    isOnline.getValue()
      ? axios.getAdapter("xhr")(config)
      : Promise.reject(new Error('The preview control "Network" is "offline"'));
  const http = axios.create({ adapter, validateStatus: null });

  const fileTransfer: FileTransfer = {
    async uploadFile({ url, headers, fileUri, signal, onProgress }) {
      const body = new Blob([(await fileStore.readFile(fileUri)).slice()]);
      const { status, data } = await http.post<unknown>(url, body, {
        headers,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return { status, body: data };
    },
    async downloadFile({ url, headers, fileUri, signal, onProgress }) {
      const { status, data } = await http.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: "arraybuffer",
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      if (status === 200) await fileStore.writeFile(fileUri, new Uint8Array(data));
      return { status };
    },
  };

  const baseUrl =
    localStorage.getItem(API_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? `${location.origin}/api`;
  return createApiClient({ baseUrl, secureStore, fileTransfer, adapter });
}
