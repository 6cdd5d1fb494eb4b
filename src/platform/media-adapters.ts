import type { MediaServices } from "@/services/media-services";
import type { CoreServices } from "@/services/services";

import { camera } from "./camera";
import { mediaEncoder } from "./media-encoder";
import { mediaPicker } from "./media-picker";
import { textRecognizer } from "./text-recognizer";
import { VideoPlayer } from "./VideoPlayer";

export function createMediaAdapters(_core: CoreServices): MediaServices {
  return { mediaPicker, mediaEncoder, textRecognizer, camera, VideoPlayer };
}
