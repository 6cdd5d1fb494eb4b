import { z } from "zod";

import { idSchema } from "./fields";
import { normalizeSearchText } from "./search";

export const MAX_PHOTO_LABEL_COUNT = 4;

const labelTextSchema = z.string().min(1).max(40);

export const photoLabelFieldsSchema = z.object({
  profileId: idSchema,
  mediaId: idSchema,
  text: labelTextSchema,
});

// A second check after the request's instructions. It knows English terms only.
const APPEARANCE_OR_IDENTITY_TERM = new RegExp(
  "\\b(?:sexy|hottie|cutie|babe|hunk|handsome|(?:un)?attractive|good.looking|ugly|fat|chubby|overweight|skinny|" +
    "slim|curvy|curves|petite|muscular|abs|bod|body|physique|cleavage|booty|thirst|lookalike|looks like|" +
    "years? old|\\d+/10)\\b",
  "i",
);

/** Returns the first distinct labels that fit a row and do not comment on a person. */
export function filterPhotoLabels(labels: string[]): string[] {
  const validLabels = labels.filter(
    (label) => labelTextSchema.safeParse(label).success && !APPEARANCE_OR_IDENTITY_TERM.test(label),
  );
  const labelsByKey = new Map(validLabels.map((label) => [normalizeSearchText(label), label]));
  return [...labelsByKey.values()].slice(0, MAX_PHOTO_LABEL_COUNT);
}
