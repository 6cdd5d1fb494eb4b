import { parseProfileScreenshot, type ScreenshotProfile } from "@/domain/screenshot-parser";
import { runPicker } from "@/features/media/import/library-picker";
import { type PreparedMedia, prepareMedia } from "@/features/media/import/prepare-media";
import type { Services } from "@/services/services";

export interface ReadScreenshot extends ScreenshotProfile {
  media: PreparedMedia;
}

/** Lets the user choose an image and reads the profile in it. Returns null when they cancel. */
export async function pickAndReadScreenshot(services: Services): Promise<ReadScreenshot | null> {
  const picked = await runPicker(services, () => services.mediaPicker.pickImage());
  if (!picked) return null;

  const media = await prepareMedia(services, picked);
  // A failed recognition is shown like an image without text: the user types the name.
  const lines = await services.textRecognizer.recognizeLines(media.uris.original).catch(() => []);
  return {
    ...parseProfileScreenshot(lines),
    media: { ...media, fields: { ...media.fields, type: "screenshot" } },
  };
}
