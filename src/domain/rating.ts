import { z } from "zod";

import { createRequiredTextSchema, idSchema, scoreSchema } from "./fields";

export const MAX_CRITERION_WEIGHT = 5;
export const DEFAULT_CRITERION_WEIGHT = 3;

export const criterionFieldsSchema = z.object({
  name: createRequiredTextSchema(30, "Add a name."),
  weight: z.int().min(1).max(MAX_CRITERION_WEIGHT),
  sortOrder: z.int(),
});

export type Criterion = z.infer<typeof criterionFieldsSchema> & { id: string };

export const ratingFieldsSchema = z.object({
  profileId: idSchema,
  criterionId: idSchema,
  score: scoreSchema,
});
