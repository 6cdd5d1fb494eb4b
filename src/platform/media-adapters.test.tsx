import TextRecognition from "@react-native-ml-kit/text-recognition";
import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { getLocales } from "expo-localization";
import { createRef } from "react";
import { AppState } from "react-native";

import { runSystemDialog } from "@/services/system-dialog";

import { camera } from "./camera";
import { mediaPicker } from "./media-picker";
import { textRecognizer } from "./text-recognizer";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("@/services/system-dialog", () => ({ runSystemDialog: jest.fn((showDialog) => showDialog()) }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));

describe("mediaPicker", () => {
  it("asks for unmodified photos and videos, with EXIF, also from iCloud", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await mediaPicker.pickMedia()).toEqual([]);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaTypes: ["images", "videos"],
        quality: 1,
        exif: true,
        shouldDownloadFromNetwork: true,
      }),
    );
  });

  it("ends the system dialog when the app is active again, while the files are still being copied", async () => {
    jest.mocked(launchImageLibraryAsync).mockReturnValue(new Promise(() => {}));
    void mediaPicker.pickMedia();

    const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    handleAppState("active");

    await expect(jest.mocked(runSystemDialog).mock.results.at(-1).value).resolves.toBeUndefined();
  });

  it("maps a pending selection, and treats an unknown type as an image", async () => {
    const assets = [
      { uri: "file:///a.mp4", type: "video", fileName: "a.mp4" },
      { uri: "content://b", type: null },
    ];
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

    expect(await mediaPicker.takePendingResult()).toEqual([
      { uri: "file:///a.mp4", kind: "video", fileName: "a.mp4", exif: null },
      { uri: "content://b", kind: "image", fileName: null, exif: null },
    ]);
  });

  it("rejects a pending error result", async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: "ERR_FAILED", message: "" });

    await expect(mediaPicker.takePendingResult()).rejects.toThrow("ERR_FAILED");
  });
});

it.each([
  ["en", "Latin"],
  ["ja", "Japanese"],
])(
  "textRecognizer reads language %s with the %s model, and drops lines without a frame",
  async (languageCode, script) => {
    const frame = { left: 1, top: 2, width: 3, height: 4 };
    jest.mocked(getLocales).mockReturnValue([{ languageCode }]);
    const recognizeSpy = jest.spyOn(TextRecognition, "recognize").mockResolvedValue({
      blocks: [{ lines: [{ text: "a", frame, elements: [] }] }, { lines: [{ text: "b" }] }],
    });

    expect(await textRecognizer.recognizeLines("file:///a.jpg")).toEqual([{ text: "a", frame }]);
    expect(recognizeSpy).toHaveBeenLastCalledWith("file:///a.jpg", script);
  },
);

describe("camera", () => {
  function renderViewfinder(nativeView: object) {
    const ref = createRef();
    render(<camera.Viewfinder ref={ref} mode="video" facing="back" isFlashOn isMuted />, {
      createNodeMock: () => nativeView,
    });
    return ref.current;
  }

  it("prompts for permission as a system dialog", async () => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });

    expect(await camera.requestCameraPermission()).toBe(true);
    expect(runSystemDialog).toHaveBeenLastCalledWith(Camera.requestCameraPermissionsAsync);
  });

  it("records with the size limit, the torch and the mute setting", async () => {
    const recordAsync = jest.fn(async () => ({ uri: "file:///a.mov" }));

    expect(await renderViewfinder({ recordAsync }).recordVideo(1000)).toBe("file:///a.mov");
    expect(recordAsync).toHaveBeenCalledWith({ maxFileSize: 1000 });
    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      mode: "video",
      enableTorch: true,
      mute: true,
    });
  });

  it("rejects a recording that produced no file", async () => {
    await expect(renderViewfinder({ recordAsync: async () => undefined }).recordVideo(1000)).rejects.toThrow(
      "no file",
    );
  });
});
