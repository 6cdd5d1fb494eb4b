import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createViewCapture } from "./view-capture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const PIXEL_SIZE = { width: 1080, height: 1920 };
const CAPTURE_LOCATION = Platform.select({ ios: "/tmp/capture.png", android: "file:///tmp/capture.png" });
const TARGET_URI = "file:///cache/wrapped.png";
const view = {};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue(CAPTURE_LOCATION);
});

it("requests the size in the platform's unit and copies the capture by its URI", async () => {
  const copyFile = jest.fn();

  await createViewCapture({ copyFile }).writePng(view, PIXEL_SIZE, TARGET_URI);

  const expectedSize = Platform.select({ ios: { width: 360, height: 640 }, android: PIXEL_SIZE });
  expect(captureRef).toHaveBeenCalledWith(view, { format: "png", result: "tmpfile", ...expectedSize });
  expect(copyFile).toHaveBeenCalledWith("file:///tmp/capture.png", TARGET_URI);
});

it("releases the capture when the copy fails", async () => {
  const copyFile = jest.fn().mockRejectedValue(new Error("disk full"));

  await expect(createViewCapture({ copyFile }).writePng(view, PIXEL_SIZE, TARGET_URI)).rejects.toThrow(
    "disk full",
  );

  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_LOCATION);
});
