import { z } from "zod";

import { type ProviderFailure, replyFormatSchema, type SimulatedProvider } from "./simulated-provider";

const blockSchema = z.union([
  z.strictObject({ type: z.literal("text"), text: z.string().min(1) }),
  z.strictObject({
    type: z.literal("image"),
    source: z.strictObject({
      type: z.literal("base64"),
      media_type: z.literal("image/jpeg"),
      data: z.base64(),
    }),
  }),
]);

const taskSchema = z.strictObject({
  model: z.string(),
  max_tokens: z.int(),
  system: z.string().optional(),
  messages: z.array(z.strictObject({ role: z.literal("user"), content: z.array(blockSchema) })),
  output_config: z.strictObject({
    format: z.strictObject({ type: z.literal("json_schema"), schema: replyFormatSchema }),
  }),
});

const FAILURES: Record<ProviderFailure, [status: number, error: object]> = {
  "invalid key": [401, { type: "authentication_error" }],
  forbidden: [403, { type: "permission_error" }],
  "rate limit": [429, { type: "rate_limit_error" }],
  overload: [529, { type: "overloaded_error" }],
  "no credit": [400, { type: "invalid_request_error", message: "Your credit balance is too low." }],
  "spend limit": [429, { type: "rate_limit_error", details: { error_code: "enforced_spend_limit_reached" } }],
  "unknown model": [404, { type: "not_found_error" }],
  "invalid request": [400, { type: "invalid_request_error" }],
};

const MODELS = [
  { id: "claude-opus-5-6", display_name: "Claude Opus 5.6", lifecycle: "active" },
  { id: "claude-sonnet-5-6", display_name: "Claude Sonnet 5.6", lifecycle: "active" },
  { id: "claude-haiku-5-5", display_name: "Claude Haiku 5.5", lifecycle: "active" },
  { id: "claude-3-haiku-20240307", display_name: "Claude Haiku 3", lifecycle: "retired" },
];

const CAPABILITIES = { image_input: { supported: true }, structured_outputs: { supported: true } };

const MESSAGE_FIELDS = { id: "msg_1", type: "message", role: "assistant" };

export const SIMULATED_ANTHROPIC: SimulatedProvider = {
  taskPath: "/v1/messages",
  requiredHeaders: ["anthropic-version"],
  keyPattern: /^sk-ant-/,
  modelList: {
    data: MODELS.map((model) => ({ ...model, type: "model", capabilities: CAPABILITIES })),
    has_more: false,
  },
  parseTask(body) {
    const { data } = taskSchema.safeParse(body);
    return data ? { model: data.model, replyFields: data.output_config.format.schema.required } : null;
  },
  createReply: (model, text) => ({
    ...MESSAGE_FIELDS,
    model,
    content: [
      { type: "thinking", thinking: "", signature: "" },
      { type: "text", text },
    ],
    stop_reason: "end_turn",
  }),
  createRefusal: (model) => ({ ...MESSAGE_FIELDS, model, content: [], stop_reason: "refusal" }),
  createFailure(failure) {
    const [status, error] = FAILURES[failure];
    return { status, body: { type: "error", error: { message: failure, ...error }, request_id: "req_1" } };
  },
};
