import { EventEmitter } from "node:events";

import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";

import { mediaEncoder } from "./media-encoder";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));

function mockSquareImage(initialWidth: number) {
  let width = initialWidth;
  const release = jest.fn();
  const saveAsync = async ({ format }) => ({ uri: `file:///output.${format}`, width, height: width });
  const context = {
    release,
    renderAsync: async () => ({ width, height: width, release, saveAsync }),
    resize(size) {
      width = size.width;
      return context;
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return release;
}

function mockPlayer(finalStatus: string) {
  const player = Object.assign(new EventEmitter(), {
    duration: 0,
    release: jest.fn(),
    generateThumbnailsAsync: async () => (player.duration > 0 ? [{ release: jest.fn() }] : []),
    async replaceAsync() {
      player.emit("statusChange", { status: "readyToPlay" });
      setTimeout(() => {
        player.duration = 2.5;
        player.emit("statusChange", { status: finalStatus });
      }, 100);
    },
  });
  jest.mocked(createVideoPlayer).mockReturnValue(player);
  return player;
}

async function extractFrame() {
  jest.useFakeTimers();
  const [frame] = await Promise.all([
    mediaEncoder.extractFirstFrame("file:///a.mov"),
    jest.runAllTimersAsync(),
  ]);
  return frame;
}

it.each([
  [400, 100, 3],
  [50, 50, 2],
])("encodes a width of %d as %d, and releases every bitmap", async (sourceWidth, width, releaseCount) => {
  const release = mockSquareImage(sourceWidth);

  expect(await mediaEncoder.encodeJpeg("file:///a.heic", 100 * 100)).toEqual({
    uri: "file:///output.jpeg",
    width,
    height: width,
  });
  expect(release).toHaveBeenCalledTimes(releaseCount);
});

it("extracts a frame once the video has loaded", async () => {
  mockSquareImage(720);
  mockPlayer("readyToPlay");

  expect(await extractFrame()).toMatchObject({ width: 720, durationMs: 2500 });
});

it.each(["error", "loading"])(
  "rejects and releases the player when its last status is %s",
  async (status) => {
    const player = mockPlayer(status);

    await expect(extractFrame()).rejects.toThrow("did not load");
    expect(player.release).toHaveBeenCalled();
  },
);
