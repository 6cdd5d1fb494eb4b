import { z } from "zod";

import { type ProviderFailure, replyFormatSchema, type SimulatedProvider } from "./simulated-provider";

const partSchema = z.union([
  z.strictObject({ type: z.literal("input_text"), text: z.string() }),
  z.strictObject({
    type: z.literal("input_image"),
    image_url: z.string().startsWith("data:image/jpeg;base64,"),
    detail: z.enum(["low", "high", "auto", "original"]),
  }),
]);

const taskSchema = z.strictObject({
  model: z.string(),
  instructions: z.string().optional(),
  input: z.array(z.strictObject({ role: z.literal("user"), content: z.array(partSchema) })),
  text: z.strictObject({
    format: z.strictObject({
      type: z.literal("json_schema"),
      name: z.string().regex(/^[\w-]{1,64}$/),
      strict: z.boolean().optional(),
      schema: replyFormatSchema,
    }),
  }),
  max_output_tokens: z.int().optional(),
  store: z.boolean().optional(),
});

const FAILURES: Record<ProviderFailure, [status: number, type: string, code: string | null]> = {
  "invalid key": [401, "invalid_request_error", "invalid_api_key"],
  forbidden: [403, "request_forbidden", "unsupported_country_region_territory"],
  "rate limit": [429, "requests", "rate_limit_exceeded"],
  overload: [503, "server_error", "server_is_overloaded"],
  "no credit": [429, "insufficient_quota", "credit_balance_exhausted"],
  "spend limit": [429, "insufficient_quota", "project_spend_limit_exceeded"],
  "unknown model": [404, "invalid_request_error", "model_not_found"],
  "invalid request": [400, "invalid_request_error", null],
};

const MODEL_IDS = [
  "whisper-1",
  "gpt-4o-mini-tts",
  "gpt-4.1",
  "gpt-5.4",
  "gpt-5.4-mini-2026-03-17",
  "gpt-5.4-mini",
  "gpt-5.6-luna",
];

function createResponse(model: string, part: object): unknown {
  return {
    id: "resp_1",
    object: "response",
    model,
    status: "completed",
    error: null,
    incomplete_details: null,
    output: [
      { id: "rs_1", type: "reasoning", summary: [] },
      { id: "msg_1", type: "message", role: "assistant", status: "completed", content: [part] },
    ],
  };
}

export const SIMULATED_OPENAI: SimulatedProvider = {
  taskPath: "/v1/responses",
  requiredHeaders: [],
  keyPattern: /^sk-(?!ant-)/,
  modelList: {
    object: "list",
    data: MODEL_IDS.map((id, index) => ({ id, object: "model", created: index, owned_by: "system" })),
  },
  parseTask(body) {
    const { data } = taskSchema.safeParse(body);
    return data ? { model: data.model, replyFields: data.text.format.schema.required } : null;
  },
  createReply: (model, text) => createResponse(model, { type: "output_text", text, annotations: [] }),
  createRefusal: (model) => createResponse(model, { type: "refusal", refusal: "I can't help with that." }),
  createFailure(failure, apiKey) {
    const [status, type, code] = FAILURES[failure];
    const message = failure === "invalid key" ? `Incorrect API key provided: ${apiKey}` : failure;
    return { status, body: { error: { message, type, param: null, code } } };
  },
};
