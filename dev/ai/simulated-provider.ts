import { z } from "zod";

export interface ProviderResponse {
  status: number;
  body: unknown;
}

export type ProviderFailure =
  | "invalid key"
  | "forbidden"
  | "rate limit"
  | "overload"
  | "no credit"
  | "spend limit"
  | "unknown model"
  | "invalid request";

/** The JSON Schema keywords that both providers accept. Every object must forbid other properties. */
export const replyFormatSchema = z.strictObject({
  type: z.literal("object"),
  get properties(): z.ZodType<Record<string, unknown>> {
    const stringSchema = z.strictObject({ type: z.literal("string") });
    const itemSchema = z.union([stringSchema, replyFormatSchema]);
    return z.record(
      z.string(),
      z.union([itemSchema, z.strictObject({ type: z.literal("array"), items: itemSchema })]),
    );
  },
  required: z.array(z.string()),
  additionalProperties: z.literal(false),
});

/** One provider's side of the protocol, written from the types of its SDK and its documented errors. */
export interface SimulatedProvider {
  taskPath: string;
  requiredHeaders: string[];
  keyPattern: RegExp;
  modelList: { data: { id: string }[] } & Record<string, unknown>;
  /** Returns null for a body that the provider would refuse. */
  parseTask(body: unknown): { model: string; replyFields: string[] } | null;
  createReply(model: string, text: string): unknown;
  createRefusal(model: string): unknown;
  createFailure(failure: ProviderFailure, apiKey: string): ProviderResponse;
}
