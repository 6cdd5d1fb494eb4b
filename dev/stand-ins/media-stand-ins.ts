import { VideoPlayer } from "@/platform/VideoPlayer";
import type { MediaServices } from "@/services/media-services";
import type { CoreServices } from "@/services/services";

import { createSampleCamera } from "./camera";
import { createBrowserMediaEncoder } from "./media-encoder";
import { createBrowserMediaPicker } from "./media-picker";
import { createSampleTextRecognizer } from "./text-recognizer";

export function createMediaStandIns({ fileStore }: CoreServices): MediaServices {
  return {
    mediaPicker: createBrowserMediaPicker(fileStore),
    mediaEncoder: createBrowserMediaEncoder(fileStore),
    textRecognizer: createSampleTextRecognizer(fileStore),
    camera: createSampleCamera(fileStore),
    VideoPlayer,
  };
}
