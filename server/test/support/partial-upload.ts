import { randomUUID } from "node:crypto";
import { request, type IncomingMessage } from "node:http";
import { json } from "node:stream/consumers";

import { MEDIA_CONTENT_TYPE } from "@fondly/api-contract";
import { onTestFinished } from "vitest";

import type { ApiClient } from "./api-client";

const FIRST_CHUNK_BYTES = 1000;

interface UploadOptions {
  key?: string;
  mediaId?: string;
  byteCount?: number;
  isChunked?: boolean;
}

/** Sends the headers and the first bytes of an upload, and leaves the request open. */
export function startPartialUpload(
  baseUrl: string,
  client: ApiClient,
  { key = "video", mediaId = randomUUID(), byteCount = 10_000, isChunked = false }: UploadOptions = {},
) {
  const upload = request(`${baseUrl}/media?key=${key}&mediaId=${mediaId}`, {
    method: "POST",
    headers: {
      ...client.headers,
      "content-type": MEDIA_CONTENT_TYPE,
      ...(!isChunked && { "content-length": byteCount }),
    },
  });
  const outcome = new Promise<IncomingMessage | Error>((resolve) =>
    upload.on("response", resolve).on("error", resolve),
  );
  upload.write(Buffer.alloc(FIRST_CHUNK_BYTES));

  async function readResponse() {
    const response = await outcome;
    if (response instanceof Error) {
      throw response;
    }
    return { status: response.statusCode, body: await json(response) };
  }

  function finishUpload() {
    upload.end(Buffer.alloc(byteCount - FIRST_CHUNK_BYTES));
    return readResponse();
  }

  function abortUpload() {
    upload.destroy();
  }

  onTestFinished(abortUpload);
  return { readResponse, finishUpload, abortUpload };
}
