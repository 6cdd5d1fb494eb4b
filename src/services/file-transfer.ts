export interface HttpResponse {
  status: number;
  /** Parsed when it is JSON. */
  body?: unknown;
  retryAfterHeader?: unknown;
}

export interface FileTransferRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?(fraction: number): void;
}

/** Streams between a file and the network. Both methods resolve for any HTTP status, and reject without one. */
export interface FileTransfer {
  /** Sends the file as the raw body of a POST request. */
  uploadFile(request: FileTransferRequest): Promise<HttpResponse>;
  /** Replaces the file at `fileUri`. A failure can leave a partial file there. */
  downloadFile(request: FileTransferRequest): Promise<HttpResponse>;
}
