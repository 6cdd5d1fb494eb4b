import { calculateScaledWidth } from "@/domain/image-size";
import type { FileStore } from "@/services/file-store";
import type { EncodedImage, MediaEncoder } from "@/services/media-encoder";

import { addPreviewOption } from "../controls/control-panel";
import { createTemporaryUri } from "../demo/sample-media";

const SLOW_DELAY_MS = 1000;

export async function readBlob(fileStore: FileStore, uri: string): Promise<Blob> {
  return new Blob([(await fileStore.readFile(uri)).slice()]);
}

function loadVideo(url: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement("video"), { src: url, preload: "auto", muted: true });
    // A frame can be drawn only after a seek has decoded one.
    video.addEventListener("loadeddata", () => (video.currentTime = 0.001), { once: true });
    video.addEventListener("seeked", () => resolve(video));
    video.addEventListener("error", () =>
      reject(new Error(`The video did not load: ${video.error?.message}`)),
    );
  });
}

export function createBrowserMediaEncoder(fileStore: FileStore): MediaEncoder {
  const speed = addPreviewOption("Photo encoding", ["fast", "slow"]);

  async function encodeBitmap(source: ImageBitmapSource, maxPixelCount: number): Promise<EncodedImage> {
    if (speed.getValue() === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    const bitmap = await createImageBitmap(source);
    const width = calculateScaledWidth(bitmap, maxPixelCount);
    const height = Math.round((bitmap.height * width) / bitmap.width);
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    // toBlob waits for idle time, which slows the demo journal by seconds.
    const jpeg = await fetch(canvas.toDataURL("image/jpeg", 0.88));
    const uri = createTemporaryUri(fileStore, "encoded.jpg");
    await fileStore.writeFile(uri, new Uint8Array(await jpeg.arrayBuffer()));
    return { uri, width, height };
  }

  return {
    encodeJpeg: async (uri, maxPixelCount) => encodeBitmap(await readBlob(fileStore, uri), maxPixelCount),
    async extractFirstFrame(videoUri) {
      const url = URL.createObjectURL(await readBlob(fileStore, videoUri));
      try {
        const video = await loadVideo(url);
        return { ...(await encodeBitmap(video, Infinity)), durationMs: Math.round(video.duration * 1000) };
      } finally {
        URL.revokeObjectURL(url);
      }
    },
  };
}
