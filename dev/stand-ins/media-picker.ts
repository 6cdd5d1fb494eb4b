import { MAX_VIDEO_BYTES } from "@/domain/media";
import type { PickedMedia } from "@/domain/picked-media";
import type { FileStore } from "@/services/file-store";
import type { MediaPicker } from "@/services/media-picker";

import { addPreviewOption } from "../controls/control-panel";
import {
  copyPickedFile,
  pickSample,
  SAMPLE_PATHS,
  SAMPLE_SCREENSHOT_PATH,
  SAMPLE_VIDEO_PATH,
} from "../demo/sample-media";

const SAMPLE_PHOTO_PATH = "portraits/maya-3.jpg";

function chooseFiles(options: Pick<HTMLInputElement, "accept" | "multiple">): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", ...options });
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

export function createBrowserMediaPicker(fileStore: FileStore): MediaPicker {
  const source = addPreviewOption("Photo picker", [
    "samples",
    "portraits",
    "my own files",
    "bad files",
    "cancel",
  ]);
  const pickSamples = (paths: string[]): Promise<PickedMedia[]> =>
    Promise.all(paths.map((path) => pickSample(fileStore, path)));
  const copyFiles = (files: File[]): Promise<PickedMedia[]> =>
    Promise.all(files.map((file) => copyPickedFile(fileStore, file)));

  async function pickItems(multiple: boolean): Promise<PickedMedia[]> {
    const maxItemCount = multiple ? Infinity : 1;
    switch (source.getValue()) {
      case "samples":
        return pickSamples(
          [SAMPLE_SCREENSHOT_PATH, SAMPLE_VIDEO_PATH, SAMPLE_PHOTO_PATH].slice(0, maxItemCount),
        );
      case "portraits":
        return pickSamples(
          SAMPLE_PATHS.filter((path) => path.startsWith("portraits/")).slice(0, maxItemCount),
        );
      case "my own files":
        return copyFiles(await chooseFiles({ multiple, accept: multiple ? "image/*,video/*" : "image/*" }));
      case "bad files": {
        const corruptImage = new File(["not an image"], "IMG_0412.HEIC");
        if (!multiple) return copyFiles([corruptImage]);
        const largeVideo = new File([new Uint8Array(MAX_VIDEO_BYTES + 1)], "Concert.mov", {
          type: "video/quicktime",
        });
        return [
          ...(await copyFiles([corruptImage, largeVideo])),
          await pickSample(fileStore, SAMPLE_PHOTO_PATH),
        ];
      }
      case "cancel":
        return [];
    }
  }

  return {
    pickMedia: () => pickItems(true),
    pickImage: async () => (await pickItems(false))[0] ?? null,
    takePendingResult: async () => [],
  };
}
