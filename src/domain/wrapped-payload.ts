import { z } from "zod";

import { idSchema, scoreSchema } from "./fields";

/** Increase it only for a change that older app versions cannot show; they ignore unknown fields. */
export const WRAPPED_PAYLOAD_VERSION = 1;

const countSchema = z.int().min(0);

// A payload is permanent, so it holds no name, photo or note: those must disappear when their record is deleted.
const wrappedPayloadSchema = z.object({
  version: z.literal(WRAPPED_PAYLOAD_VERSION),
  year: z.int(),
  dateCount: countSchema,
  /** January first. */
  dateCountsByMonth: z.array(countSchema).length(12),
  personCount: countSchema,
  topPeople: z.array(
    z.object({ profileId: idSchema, compatibility: z.int().nullable(), dateCount: countSchema }),
  ),
  bestDate: z
    .object({
      dateId: idSchema,
      profileId: idSchema,
      placeId: idSchema.nullable(),
      localDay: z.iso.date(),
      rating: scoreSchema,
    })
    .nullable(),
  placeCount: countSchema,
  topPlaces: z.array(z.object({ placeId: idSchema, visitCount: countSchema })),
  greenFlagCount: countSchema,
  redFlagCount: countSchema,
  latestGreenFlagId: idSchema.nullable(),
  newFaces: z.array(z.object({ profileId: idSchema, firstDateDay: z.iso.date() })),
  badgeCodes: z.array(z.string()),
});

const newerVersionSchema = z.object({ version: z.int().gt(WRAPPED_PAYLOAD_VERSION) });

export type WrappedPayload = z.infer<typeof wrappedPayloadSchema>;

export type ParsedPayload =
  { status: "valid"; payload: WrappedPayload } | { status: "newerVersion" | "corrupt" };

export function parseWrappedPayload(text: string): ParsedPayload {
  try {
    const json: unknown = JSON.parse(text);
    if (newerVersionSchema.safeParse(json).success) return { status: "newerVersion" };
    return { status: "valid", payload: wrappedPayloadSchema.parse(json) };
  } catch {
    return { status: "corrupt" };
  }
}
