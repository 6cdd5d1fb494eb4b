import { File } from "expo-file-system";

import { fileTransfer } from "./file-transfer";

jest.mock("expo-file-system", () => {
  const MockFile = jest.fn();
  Object.assign(MockFile.prototype, { upload: jest.fn(), parentDirectory: { create: jest.fn() } });
  return { File: Object.assign(MockFile, { downloadFileAsync: jest.fn() }) };
});

const createRequest = () => ({
  url: "https://api.fondly.test/media",
  headers: { Authorization: "Bearer token" },
  fileUri: "file:///cache/transfers/file",
  signal: new AbortController().signal,
  onProgress: jest.fn(),
});

it.each([
  [
    { "Content-Type": "application/json; charset=utf-8", "Retry-After": "30" },
    { body: {}, retryAfterHeader: "30" },
  ],
  [{ "content-type": "text/html" }, { body: "{}" }],
])("returns a refused upload's response with the headers %j", async (headers, expectedResponse) => {
  File.prototype.upload.mockResolvedValueOnce({ status: 429, body: "{}", headers });

  expect(await fileTransfer.uploadFile(createRequest())).toEqual({ status: 429, ...expectedResponse });
});

it("uploads with the request's headers and signal, and reports progress as a fraction", async () => {
  const { url, headers, signal, onProgress, ...request } = createRequest();
  File.prototype.upload.mockImplementationOnce(async (_url, options) => {
    for (const totalBytes of [-1, 200]) options.onProgress({ bytesSent: 50, totalBytes });
    return { status: 201, body: "", headers: {} };
  });

  await fileTransfer.uploadFile({ url, headers, signal, onProgress, ...request });

  expect(File.prototype.upload).toHaveBeenLastCalledWith(url, expect.objectContaining({ headers, signal }));
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it("downloads over an existing file, into a directory that it creates", async () => {
  const request = createRequest();

  expect(await fileTransfer.downloadFile(request)).toEqual({ status: 200 });
  expect(File.prototype.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(
    request.url,
    expect.any(File),
    expect.objectContaining({ headers: request.headers, signal: request.signal, idempotent: true }),
  );
});

it.each([
  ["iOS", "Unable to download a file: response has status 404"],
  ["Android", "Unable to download a file: response has status: 404"],
])("reads a failed download's status from the %s error", async (_platform, message) => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error(message));

  expect(await fileTransfer.downloadFile(createRequest())).toEqual({ status: 404 });
});

it("rejects when a download gets no response", async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error("The request timed out."));

  await expect(fileTransfer.downloadFile(createRequest())).rejects.toThrow("timed out");
});
