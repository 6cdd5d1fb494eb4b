import { createElement } from "react";

import type { MediaServices } from "@/services/media-services";
import type { CoreServices } from "@/services/services";
import type { TextRecognizer } from "@/services/text-recognizer";
import type { VideoPlayerProps } from "@/services/video-player";

import { createFakeCamera } from "./camera";
import { createFakeMediaEncoder } from "./media-encoder";
import { createFakeMediaPicker } from "./media-picker";

export function createMediaFakes({ fileStore }: CoreServices) {
  const recognizeLines: TextRecognizer["recognizeLines"] = async () => [];
  return {
    mediaPicker: createFakeMediaPicker(fileStore),
    mediaEncoder: createFakeMediaEncoder(fileStore),
    textRecognizer: { recognizeLines: jest.fn(recognizeLines) },
    camera: createFakeCamera(fileStore),
    VideoPlayer: (props: VideoPlayerProps) =>
      createElement("VideoPlayer", { ...props, testID: "video-player" }),
  } satisfies MediaServices;
}
