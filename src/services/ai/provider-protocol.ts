import { z } from "zod";

import type { AiTask } from "@/domain/ai/tasks";

/** A reply needs about 300 tokens. The rest is for models that count their reasoning as output. */
export const MAX_OUTPUT_TOKEN_COUNT = 4000;

export interface AiModel {
  id: string;
  name: string;
}

/** One provider's HTTP shapes. The parse functions throw on a body of another shape. */
export interface ProviderProtocol {
  taskUrl: string;
  modelsUrl: string;
  headers: Record<string, string>;
  createTaskBody(model: string, task: AiTask): object;
  /** Throws an `AiError` for a refusal. */
  parseReplyText(body: unknown): string;
  /** Returns the models that accept images and a reply schema, newest first. */
  parseModels(body: unknown): AiModel[];
  /** Returns the reason that an error body states, where the status alone is ambiguous. */
  parseErrorReason(body: unknown): "out-of-credit" | "refused" | null;
}

export function createReplyJsonSchema({ replySchema }: AiTask): object {
  const jsonSchema = z.toJSONSchema(replySchema, { io: "input" });
  return { ...jsonSchema, $schema: undefined };
}
