import type { View } from "react-native";

import { scheduleDirectoryDeletion, SHARED_EXPORT_DIRECTORY } from "@/features/backup/archive-files";
import type { Services } from "@/services/services";

export const SHARE_IMAGE_PIXEL_SIZE = { width: 1080, height: 1920 };

/** Captures `card` and hands it to the system's share sheet. The file is deleted after `sharedFileRetentionMs`. */
export async function shareImage(services: Services, card: View, year: number): Promise<void> {
  const { clock, fileStore, viewCapture, sharing, sharedFileRetentionMs } = services;
  const directory = `${SHARED_EXPORT_DIRECTORY}/${clock.now()}`;
  const uri = fileStore.getCacheUri(`${directory}/Fondly-Wrapped-${year}.png`);
  try {
    await viewCapture.writePng(card, SHARE_IMAGE_PIXEL_SIZE, uri);
    await sharing.shareFile(uri, { mimeType: "image/png", uniformTypeId: "public.png" });
  } finally {
    scheduleDirectoryDeletion(services, directory, sharedFileRetentionMs);
  }
}
