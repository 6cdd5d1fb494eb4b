import { z } from "zod";

import { createJpegDataUrl } from "@/domain/ai/tasks";

import { AiError } from "./ai-error";
import { createReplyJsonSchema, MAX_OUTPUT_TOKEN_COUNT, type ProviderProtocol } from "./provider-protocol";

const contentSchema = z.array(z.object({ type: z.string(), text: z.string().optional() }));

const responseSchema = z.object({
  output: z.array(z.object({ content: contentSchema.nullish() })),
  incomplete_details: z.object({ reason: z.string().optional() }).nullish(),
});

const modelsSchema = z.object({ data: z.array(z.object({ id: z.string(), created: z.number() })) });

const errorSchema = z.object({ error: z.object({ type: z.string().nullish(), code: z.string().nullish() }) });

// The model list states no capabilities, so they are inferred from the id.
const GENERAL_MODEL_ID = /^gpt-(?:4o|4\.|[5-9]|\d{2})/;
const SPECIALIZED_OR_DATED_MODEL_ID =
  /audio|realtime|tts|transcribe|search|codex|chat|-pro|\d{4}-\d{2}-\d{2}$/;

const REFUSAL_CODES = ["content_policy_violation", "invalid_prompt"];

export const OPENAI_PROTOCOL: ProviderProtocol = {
  taskUrl: "https://api.openai.com/v1/responses",
  modelsUrl: "https://api.openai.com/v1/models",
  headers: {},

  createTaskBody(model, task) {
    const { input } = task;
    const part =
      input.type === "text"
        ? { type: "input_text", text: input.text }
        : { type: "input_image", image_url: createJpegDataUrl(input.jpegBase64), detail: "low" };
    return {
      model,
      instructions: task.instructions,
      input: [{ role: "user", content: [part] }],
      text: {
        format: { type: "json_schema", name: "reply", strict: true, schema: createReplyJsonSchema(task) },
      },
      max_output_tokens: MAX_OUTPUT_TOKEN_COUNT,
      // By default OpenAI stores each request and its response in the user's account.
      store: false,
    };
  },

  parseReplyText(body) {
    const response = responseSchema.parse(body);
    const parts = response.output.flatMap(({ content }) => content ?? []);
    if (
      parts.some(({ type }) => type === "refusal") ||
      response.incomplete_details?.reason === "content_filter"
    ) {
      throw new AiError("refused");
    }
    return parts.flatMap(({ type, text }) => (type === "output_text" ? text : [])).join("");
  },

  parseModels: (body) =>
    modelsSchema
      .parse(body)
      .data.filter(({ id }) => GENERAL_MODEL_ID.test(id) && !SPECIALIZED_OR_DATED_MODEL_ID.test(id))
      .sort((first, second) => second.created - first.created)
      .map(({ id }) => ({ id, name: id })),

  parseErrorReason(body) {
    const error = errorSchema.safeParse(body).data?.error;
    if (error?.type === "insufficient_quota") return "out-of-credit";
    return REFUSAL_CODES.includes(error?.code ?? "") ? "refused" : null;
  },
};
