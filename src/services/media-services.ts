import type { ComponentType } from "react";

import type { Camera } from "./camera";
import type { MediaEncoder } from "./media-encoder";
import type { MediaPicker } from "./media-picker";
import type { TextRecognizer } from "./text-recognizer";
import type { VideoPlayerProps } from "./video-player";

export interface MediaServices {
  mediaPicker: MediaPicker;
  mediaEncoder: MediaEncoder;
  textRecognizer: TextRecognizer;
  camera: Camera;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
