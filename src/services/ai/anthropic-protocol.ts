import { z } from "zod";

import { AiError } from "./ai-error";
import { createReplyJsonSchema, MAX_OUTPUT_TOKEN_COUNT, type ProviderProtocol } from "./provider-protocol";

const messageSchema = z.object({
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
  stop_reason: z.string().nullish(),
});

const supportSchema = z.object({ supported: z.boolean() });

const modelsSchema = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      display_name: z.string(),
      lifecycle: z.string().optional(),
      capabilities: z.object({ image_input: supportSchema, structured_outputs: supportSchema }).nullish(),
    }),
  ),
});

const errorSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.object({ error_code: z.string().nullish() }).nullish(),
  }),
});

// An empty balance and a spend limit that the user set both arrive as status 400, without a code.
const CREDIT_MESSAGE = /credit balance|usage limits?|spend limit/i;

export const ANTHROPIC_PROTOCOL: ProviderProtocol = {
  taskUrl: "https://api.anthropic.com/v1/messages",
  modelsUrl: "https://api.anthropic.com/v1/models?limit=100",
  headers: { "anthropic-version": "2026-10-21" },

  createTaskBody(model, task) {
    const { input } = task;
    const block =
      input.type === "text"
        ? { type: "text", text: input.text }
        : { type: "image", source: { type: "base64", media_type: "image/jpeg", data: input.jpegBase64 } };
    return {
      model,
      system: task.instructions,
      messages: [{ role: "user", content: [block] }],
      output_config: { format: { type: "json_schema", schema: createReplyJsonSchema(task) } },
      max_tokens: MAX_OUTPUT_TOKEN_COUNT,
    };
  },

  parseReplyText(body) {
    const message = messageSchema.parse(body);
    if (message.stop_reason === "refusal") throw new AiError("refused");
    return message.content.flatMap(({ type, text }) => (type === "text" ? text : [])).join("");
  },

  parseModels: (body) =>
    modelsSchema
      .parse(body)
      .data.filter(({ lifecycle }) => lifecycle !== "retired")
      .filter(
        ({ capabilities }) =>
          !capabilities || Object.values(capabilities).every(({ supported }) => supported),
      )
      .map((model) => ({ id: model.id, name: model.display_name })),

  parseErrorReason(body) {
    const error = errorSchema.safeParse(body).data?.error;
    const isOutOfCredit =
      error?.details?.error_code === "enforced_spend_limit_reached" ||
      CREDIT_MESSAGE.test(error?.message ?? "");
    return isOutOfCredit ? "out-of-credit" : null;
  },
};
