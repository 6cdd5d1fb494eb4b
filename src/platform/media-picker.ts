import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { AppState } from "react-native";

import type { PickedMedia } from "@/domain/picked-media";
import { MAX_PICKED_ITEM_COUNT, type MediaPicker } from "@/services/media-picker";
import { runSystemDialog } from "@/services/system-dialog";

function listPickedMedia({ assets }: ImagePickerResult): PickedMedia[] {
  return (assets ?? []).map(({ uri, type, fileName, exif }) => ({
    uri,
    kind: type === "video" ? "video" : "image",
    fileName: fileName ?? null,
    exif: exif ?? null,
  }));
}

/** `result` stays pending while the files are copied, and leaving the app in that time must lock it as usual. */
function waitUntilPickerCloses(result: Promise<ImagePickerResult>): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") stopWaiting();
    });
    result.then(stopWaiting, stopWaiting);

    function stopWaiting(): void {
      subscription.remove();
      resolve();
    }
  });
}

/** At quality 1 the picker copies an image without decoding it, so a corrupt image does not fail the selection. */
async function launchPicker(options: ImagePickerOptions): Promise<PickedMedia[]> {
  const result = launchImageLibraryAsync({ quality: 1, exif: true, ...options });
  await runSystemDialog(() => waitUntilPickerCloses(result));
  return listPickedMedia(await result);
}

export const mediaPicker: MediaPicker = {
  pickMedia: () =>
    launchPicker({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_PICKED_ITEM_COUNT,
      shouldDownloadFromNetwork: true,
    }),
  async pickImage() {
    const [image] = await launchPicker({ mediaTypes: ["images"] });
    return image ?? null;
  },
  async takePendingResult() {
    const result = await getPendingResultAsync();
    if (result && "code" in result) throw new Error(`The pending selection failed with code ${result.code}`);
    return result ? listPickedMedia(result) : [];
  },
};
