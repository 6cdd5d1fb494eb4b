import { inspect } from "node:util";

import { AI_PROVIDERS } from "@/domain/ai/settings";
import { createAstroTask, createDateIdeasTask, createPhotoLabelsTask } from "@/domain/ai/tasks";
import { TEST_API_KEYS } from "@test/factories/ai";
import { createFakeSecureStore } from "@test/fakes/secure-store";

import { createProviderSimulator } from "../../../dev/ai/provider-simulator";
import { createObservable } from "../observable";
import { createAiClient } from "./ai-client";
import { writeCredential } from "./key-storage";

const ASTRO_TASK = createAstroTask("leo", "pisces");
const STRING = { type: "string" };

function createObjectSchema(properties) {
  return { type: "object", properties, required: Object.keys(properties), additionalProperties: false };
}

const TASK_CASES = [
  {
    task: ASTRO_TASK,
    openAiPart: { type: "input_text", text: "My sign: Leo\nTheir sign: Pisces" },
    anthropicBlock: { type: "text", text: "My sign: Leo\nTheir sign: Pisces" },
    schema: createObjectSchema({
      headline: STRING,
      summary: STRING,
      strength: STRING,
      challenge: STRING,
      tip: STRING,
    }),
  },
  {
    task: createDateIdeasTask("- Pasta with [name]"),
    openAiPart: { type: "input_text", text: "- Pasta with [name]" },
    anthropicBlock: { type: "text", text: "- Pasta with [name]" },
    schema: createObjectSchema({
      ideas: { type: "array", items: createObjectSchema({ title: STRING, description: STRING }) },
    }),
  },
  {
    task: createPhotoLabelsTask("/9j/"),
    openAiPart: { type: "input_image", image_url: "data:image/jpeg;base64,/9j/", detail: "low" },
    anthropicBlock: { type: "image", source: { type: "base64", media_type: "image/jpeg", data: "/9j/" } },
    schema: createObjectSchema({ labels: { type: "array", items: STRING } }),
  },
];

async function createClient(provider) {
  const secureStore = createFakeSecureStore();
  const isOnline = createObservable(true);
  await writeCredential(secureStore, { provider, apiKey: TEST_API_KEYS[provider] });
  const aiProvider = createProviderSimulator(isOnline);
  const aiClient = createAiClient(secureStore, aiProvider.adapter);
  const runTask = (task = ASTRO_TASK, signal = undefined) =>
    aiClient.runTask({ provider, model: AI_PROVIDERS[provider].defaultModel }, task, signal);
  return { aiClient, aiProvider, isOnline, runTask };
}

afterEach(() => jest.useRealTimers());

it.each(TASK_CASES)(
  "sends OpenAI exactly these fields for $task.feature",
  async ({ task, openAiPart, schema }) => {
    const { aiProvider, runTask } = await createClient("openai");

    await runTask(task);

    expect(aiProvider.requests).toEqual([
      {
        method: "POST",
        url: "https://api.openai.com/v1/responses",
        headers: {
          accept: "application/json, text/plain, */*",
          authorization: `Bearer ${TEST_API_KEYS.openai}`,
          "content-type": "application/json",
        },
        body: {
          model: "gpt-5.4-mini",
          instructions: task.instructions,
          input: [{ role: "user", content: [openAiPart] }],
          text: { format: { type: "json_schema", name: "reply", strict: true, schema } },
          max_output_tokens: 4000,
          store: false,
        },
      },
    ]);
  },
);

it.each(TASK_CASES)(
  "sends Anthropic exactly these fields for $task.feature",
  async ({ task, anthropicBlock, schema }) => {
    const { aiProvider, runTask } = await createClient("anthropic");

    await runTask(task);

    expect(aiProvider.requests).toEqual([
      {
        method: "POST",
        url: "https://api.anthropic.com/v1/messages",
        headers: {
          accept: "application/json, text/plain, */*",
          "anthropic-version": "2026-10-21",
          authorization: `Bearer ${TEST_API_KEYS.anthropic}`,
          "content-type": "application/json",
        },
        body: {
          model: "claude-haiku-5-5",
          system: task.instructions,
          messages: [{ role: "user", content: [anthropicBlock] }],
          output_config: { format: { type: "json_schema", schema } },
          max_tokens: 4000,
        },
      },
    ]);
  },
);

it.each([
  ["openai", ["gpt-5.6-luna", "gpt-5.4-mini", "gpt-5.4", "gpt-4.1"]],
  ["anthropic", ["claude-opus-5-6", "claude-sonnet-5-6", "claude-haiku-5-5"]],
])("lists only the usable models of %s", async (provider, expectedIds) => {
  const { aiClient } = await createClient(provider);
  expect((await aiClient.listModels(provider)).map(({ id }) => id)).toEqual(expectedIds);
});

it("never sends the stored key to the other provider", async () => {
  const { aiClient, aiProvider } = await createClient("openai");

  await expect(aiClient.listModels("anthropic")).rejects.toMatchObject({ reason: "no-key" });
  await expect(aiClient.runTask({ provider: "anthropic", model: "" }, ASTRO_TASK)).rejects.toMatchObject({
    reason: "no-key",
  });
  expect(aiProvider.requests).toEqual([]);
});

describe.each(["openai", "anthropic"])("with %s", (provider) => {
  it("returns the validated reply", async () => {
    const { aiProvider, runTask } = await createClient(provider);
    aiProvider.replyText = '{"labels":[" Pasta night "]}';
    expect(await runTask(createPhotoLabelsTask("/9j/"))).toEqual(["Pasta night"]);
  });

  it.each([
    ["invalid key", "key-rejected"],
    ["forbidden", "key-rejected"],
    ["rate limit", "rate-limited"],
    ["overload", "rate-limited"],
    ["no credit", "out-of-credit"],
    ["spend limit", "out-of-credit"],
    ["unknown model", "model-unavailable"],
    ["refusal", "refused"],
    ["malformed reply", "malformed-reply"],
  ])("reports %s as %s, after one request and without the key", async (outcome, expectedReason) => {
    const { aiProvider, runTask } = await createClient(provider);
    aiProvider.outcome = outcome;

    const error = await runTask().catch((error) => error);

    expect(error.reason).toBe(expectedReason);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(TEST_API_KEYS[provider]);
    expect(aiProvider.requests).toHaveLength(1);
  });

  it.each(["", "null", '{"headline":"Only this"}'])(
    "reports the reply text %j as malformed",
    async (replyText) => {
      const { aiProvider, runTask } = await createClient(provider);
      aiProvider.replyText = replyText;
      await expect(runTask()).rejects.toMatchObject({ reason: "malformed-reply" });
    },
  );

  it("reports a network failure without the request's headers", async () => {
    const { isOnline, runTask } = await createClient(provider);
    isOnline.setValue(false);

    const error = await runTask().catch((error) => error);

    expect(error.reason).toBe("offline");
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(TEST_API_KEYS[provider]);
  });

  it.each([
    ["cancelled", (controller) => controller.abort()],
    ["timeout", () => jest.advanceTimersByTime(90_000)],
  ])("ends an unanswered request as %s", async (expectedReason, endRequest) => {
    jest.useFakeTimers();
    const { aiProvider, runTask } = await createClient(provider);
    aiProvider.outcome = "no response";
    const controller = new AbortController();
    const reply = runTask(ASTRO_TASK, controller.signal);
    await jest.advanceTimersByTimeAsync(1);

    endRequest(controller);

    await expect(reply).rejects.toMatchObject({ reason: expectedReason });
  });
});
