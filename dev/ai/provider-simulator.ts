import { type AxiosAdapter, AxiosError, CanceledError, type InternalAxiosRequestConfig } from "axios";

import { getSampleReply } from "./sample-replies";
import { SIMULATED_ANTHROPIC } from "./simulated-anthropic";
import { SIMULATED_OPENAI } from "./simulated-openai";
import type { ProviderResponse, SimulatedProvider } from "./simulated-provider";

export const PROVIDER_OUTCOMES = [
  "reply",
  "no response",
  "refusal",
  "malformed reply",
  "no labels",
  "invalid key",
  "forbidden",
  "rate limit",
  "overload",
  "no credit",
  "spend limit",
  "unknown model",
] as const;

type ProviderOutcome = (typeof PROVIDER_OUTCOMES)[number];

interface ProviderRequest {
  method: string;
  url: string;
  /** With lower-case names. */
  headers: Record<string, string>;
  body: unknown;
}

interface ProviderSimulator {
  outcome: ProviderOutcome;
  /** Replaces the sample reply. */
  replyText: string | null;
  requests: ProviderRequest[];
  /** Hand it to `createAiClient`. It opens no socket. */
  adapter: AxiosAdapter;
}

const PROVIDERS_BY_ORIGIN: Record<string, SimulatedProvider> = {
  "https://api.openai.com": SIMULATED_OPENAI,
  "https://api.anthropic.com": SIMULATED_ANTHROPIC,
};

function getProvider(origin: string): SimulatedProvider {
  const provider = PROVIDERS_BY_ORIGIN[origin];
  if (!provider) throw new Error(`No provider is simulated at origin ${origin}`);
  return provider;
}

function handleRequest(
  request: ProviderRequest,
  outcome: Exclude<ProviderOutcome, "no response">,
  replyText: string | null,
): ProviderResponse {
  const { origin, pathname } = new URL(request.url);
  const provider = getProvider(origin);
  const apiKey = /^Bearer (\S+)$/.exec(request.headers.authorization ?? "")?.[1] ?? "";
  if (!provider.keyPattern.test(apiKey) || apiKey.includes("invalid")) {
    return provider.createFailure("invalid key", apiKey);
  }
  if (!provider.requiredHeaders.every((name) => name in request.headers)) {
    return provider.createFailure("invalid request", apiKey);
  }

  const route = `${request.method} ${pathname}`;
  // Listing models is free, so it succeeds without credit.
  if (
    route === "GET /v1/models" &&
    !["invalid key", "forbidden", "rate limit", "overload"].includes(outcome)
  ) {
    return { status: 200, body: provider.modelList };
  }

  function answerTask(createBody: (model: string, sampleReply: string) => unknown): ProviderResponse {
    const task = route === `POST ${provider.taskPath}` && provider.parseTask(request.body);
    if (!task) return provider.createFailure("invalid request", apiKey);
    if (!provider.modelList.data.some(({ id }) => id === task.model)) {
      return provider.createFailure("unknown model", apiKey);
    }
    return { status: 200, body: createBody(task.model, getSampleReply(task.replyFields)) };
  }

  switch (outcome) {
    case "reply":
      return answerTask((model, sampleReply) => provider.createReply(model, replyText ?? sampleReply));
    case "malformed reply":
      return answerTask((model, sampleReply) => provider.createReply(model, sampleReply.slice(0, -5)));
    case "no labels":
      return answerTask((model) => provider.createReply(model, '{"labels":[]}'));
    case "refusal":
      return answerTask(provider.createRefusal);
    default:
      return provider.createFailure(outcome, apiKey);
  }
}

function waitForAbortOrTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    const code = config.transitional?.clarifyTimeoutError ? AxiosError.ETIMEDOUT : AxiosError.ECONNABORTED;
    const timer = setTimeout(() => reject(new AxiosError("timeout exceeded", code, config)), config.timeout);
    config.signal?.addEventListener?.("abort", () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** Answers as OpenAI and Anthropic do. A key is valid if it has its provider's prefix and lacks the word "invalid". */
export function createProviderSimulator(isOnline: { getValue(): boolean }): ProviderSimulator {
  const simulator: ProviderSimulator = {
    outcome: "reply",
    replyText: null,
    requests: [],
    async adapter(config) {
      if (!isOnline.getValue()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      const request: ProviderRequest = {
        method: String(config.method).toUpperCase(),
        url: String(config.url),
        headers: Object.fromEntries(
          Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), String(value)]),
        ),
        body: config.data === undefined ? undefined : JSON.parse(config.data),
      };
      simulator.requests.push(request);
      if (simulator.outcome === "no response") return waitForAbortOrTimeout(config);

      const { status, body } = handleRequest(request, simulator.outcome, simulator.replyText);
      return { status, statusText: "", data: JSON.stringify(body), headers: {}, config };
    },
  };
  return simulator;
}
