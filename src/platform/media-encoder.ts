import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from "expo-video";

import { calculateScaledWidth } from "@/domain/image-size";
import type { EncodedImage, MediaEncoder } from "@/services/media-encoder";

const JPEG_QUALITY = 0.88;
const VIDEO_LOAD_TIMEOUT_MS = 20_000;

/** Bitmaps are released at once: a batch of photos would exhaust memory before the garbage collector runs. */
async function encodeJpeg(source: string | VideoThumbnail, maxPixelCount: number): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source);
  let fullImage: ImageRef | undefined;
  let scaledImage: ImageRef | undefined;
  try {
    fullImage = await context.renderAsync();
    const scaledWidth = calculateScaledWidth(fullImage, maxPixelCount);
    if (scaledWidth < fullImage.width)
      scaledImage = await context.resize({ width: scaledWidth }).renderAsync();

    const image = scaledImage ?? fullImage;
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, width, height };
  } finally {
    scaledImage?.release();
    fullImage?.release();
    context.release();
  }
}

/** Resolves to the video's duration in seconds. iOS generates no frame before the video has loaded. */
function waitForVideoLoad(player: VideoPlayer): Promise<number> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`The video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener("sourceLoad", ({ duration }) => {
      if (duration > 0) resolve(duration);
    });
    player.addListener("statusChange", ({ status, error }) => {
      // iOS can report a player that has no item yet as ready.
      if (status === "readyToPlay" && player.duration > 0) resolve(player.duration);
      if (status === "error") reject(new Error(`The video did not load: ${error?.message}`));
    });
  }).finally(() => clearTimeout(timer));
}

export const mediaEncoder: MediaEncoder = {
  encodeJpeg,
  async extractFirstFrame(videoUri) {
    const player = createVideoPlayer(null);
    let frame: VideoThumbnail | undefined;
    try {
      const [durationSeconds] = await Promise.all([waitForVideoLoad(player), player.replaceAsync(videoUri)]);
      [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error(`No frame was generated for videoUri ${videoUri}`);
      return { ...(await encodeJpeg(frame, Infinity)), durationMs: Math.round(durationSeconds * 1000) };
    } finally {
      frame?.release();
      player.release();
    }
  },
};
