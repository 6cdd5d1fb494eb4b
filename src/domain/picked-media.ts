import { idSchema } from "./fields";
import type { Size } from "./image-size";
import type { SettingDefinition } from "./setting";

/** A temporary file from the photo library or the camera. Whoever receives it deletes it. */
export interface PickedMedia {
  uri: string;
  kind: "image" | "video";
  fileName: string | null;
  exif: Record<string, unknown> | null;
}

/** The profile for which the picker is open. It is stored because Android can end the app meanwhile. */
export const PICKER_PROFILE_ID_SETTING: SettingDefinition<string | null> = {
  key: "pickerProfileId",
  scope: "device",
  schema: idSchema.nullable(),
  defaultValue: null,
};

/** Phone screens are at least this tall for their width. Cameras and stories stop at 16:9. */
const MIN_SCREEN_ASPECT_RATIO = 1.9;

/** iOS marks a screenshot in its EXIF comment. Android's picker can hide the file name, which leaves the shape. */
export function isScreenshot({ fileName, exif }: PickedMedia, { width, height }: Size): boolean {
  if (/screen[ _-]?shot/i.test(`${fileName} ${exif?.UserComment}`)) return true;
  return !exif?.Make && height / width >= MIN_SCREEN_ASPECT_RATIO;
}
