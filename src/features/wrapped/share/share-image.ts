import type { View } from "react-native";

import type { Services } from "@/services/services";

export const SHARE_IMAGE_PIXEL_SIZE = { width: 1080, height: 1920 };

const CACHE_DIRECTORY = "wrapped-share";

/** Captures `card`, hands it to the system's share sheet and deletes the file, with any that a crash left behind. */
export async function shareImage(
  { fileStore, viewCapture, sharing }: Pick<Services, "fileStore" | "viewCapture" | "sharing">,
  card: View,
  year: number,
): Promise<void> {
  const uri = fileStore.getCacheUri(`${CACHE_DIRECTORY}/Fondly-Wrapped-${year}.png`);
  try {
    await viewCapture.writePng(card, SHARE_IMAGE_PIXEL_SIZE, uri);
    await sharing.shareFile(uri, { mimeType: "image/png", uniformTypeId: "public.png" });
  } finally {
    await fileStore.deleteDirectory(fileStore.getCacheUri(CACHE_DIRECTORY));
  }
}
