import type { View } from "react-native";

import type { Services } from "@/services/services";
import { shareTemporaryFile } from "@/services/shared-files";

export const SHARE_IMAGE_PIXEL_SIZE = { width: 1080, height: 1920 };

/** Captures `card` and hands it to the system's share sheet. */
export function shareImage(services: Services, card: View, year: number): Promise<void> {
  return shareTemporaryFile(services, {
    fileName: `Fondly-Wrapped-${year}.png`,
    mimeType: "image/png",
    uniformTypeId: "public.png",
    writeFile: (targetUri) => services.viewCapture.writePng(card, SHARE_IMAGE_PIXEL_SIZE, targetUri),
  });
}
