import { z } from "zod";

import { createRequiredTextSchema, idSchema, scoreSchema } from "./fields";
import { normalizeSearchText } from "./search";

const MAX_CRITERION_WEIGHT = 5;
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

export interface CriterionScore {
  criterionId: string;
  name: string;
  weight: number;
  /** Null while the criterion is unrated. */
  score: number | null;
}

export function listRatedScores(scores: CriterionScore[]): (CriterionScore & { score: number })[] {
  return scores.flatMap(({ score, ...criterion }) => (score === null ? [] : [{ ...criterion, score }]));
}

export type CriterionFormValues = Pick<Criterion, "name" | "weight">;

export function createCriterionFormSchema(
  otherCriteria: Criterion[],
): z.ZodType<CriterionFormValues, CriterionFormValues> {
  const usedNames = otherCriteria.map(({ name }) => normalizeSearchText(name));
  const { name, weight } = criterionFieldsSchema.shape;
  return z.object({
    name: name.refine((text) => !usedNames.includes(normalizeSearchText(text)), "You already rate that."),
    weight,
  });
}
