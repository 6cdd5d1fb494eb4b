import axios, { type AxiosAdapter, type AxiosRequestConfig, isAxiosError, isCancel } from "axios";

import type { AiCredential } from "@/domain/ai/credential";
import type { AiConnection, AiProvider } from "@/domain/ai/settings";
import type { AiTask } from "@/domain/ai/tasks";

import type { SecureStore } from "../secure-store";
import { AiError, type AiErrorReason } from "./ai-error";
import { ANTHROPIC_PROTOCOL } from "./anthropic-protocol";
import { readCredential } from "./key-storage";
import { OPENAI_PROTOCOL } from "./openai-protocol";
import type { AiModel, ProviderProtocol } from "./provider-protocol";

/** Calls the provider directly. A failed request rejects with an `AiError`, and is never retried: it may be billed. */
export interface AiClient {
  /** Checks a key before it is stored. The request is free, and does not prove that there is credit. */
  verifyCredential(credential: AiCredential, signal?: AbortSignal): Promise<void>;
  listModels(provider: AiProvider, signal?: AbortSignal): Promise<AiModel[]>;
  runTask<Reply>(
    target: Pick<AiConnection, "provider" | "model">,
    task: AiTask<Reply>,
    signal?: AbortSignal,
  ): Promise<Reply>;
}

const PROTOCOLS: Record<AiProvider, ProviderProtocol> = {
  openai: OPENAI_PROTOCOL,
  anthropic: ANTHROPIC_PROTOCOL,
};

const MODELS_TIMEOUT_MS = 15_000;
const TASK_TIMEOUT_MS = 90_000;

function getStatusReason(status: number): AiErrorReason {
  if (status === 401 || status === 403) return "key-rejected";
  if (status === 402) return "out-of-credit";
  if (status === 400 || status === 404) return "model-unavailable";
  return "rate-limited";
}

function getTransportReason(error: unknown): AiErrorReason {
  if (isCancel(error)) return "cancelled";
  return isAxiosError(error) && error.code === "ETIMEDOUT" ? "timeout" : "offline";
}

function parseOrReject<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw error instanceof AiError ? error : new AiError("malformed-reply");
  }
}

/** `adapter` defaults to axios's own choice, which is XMLHttpRequest on a phone. */
export function createAiClient(secureStore: SecureStore, adapter?: AxiosAdapter): AiClient {
  const http = axios.create({
    adapter,
    validateStatus: null,
    // React Native stores and sends cookies by default.
    withCredentials: false,
    transitional: { clarifyTimeoutError: true },
  });

  async function requireCredential(provider: AiProvider): Promise<AiCredential> {
    const credential = await readCredential(secureStore, provider);
    if (!credential) throw new AiError("no-key");
    return credential;
  }

  async function sendRequest(
    { provider, apiKey }: AiCredential,
    config: AxiosRequestConfig,
  ): Promise<unknown> {
    const protocol = PROTOCOLS[provider];
    const { status, data } = await http
      .request<unknown>({ ...config, headers: { ...protocol.headers, Authorization: `Bearer ${apiKey}` } })
      .catch((error: unknown) => {
        throw new AiError(getTransportReason(error));
      });
    if (status !== 200) throw new AiError(protocol.parseErrorReason(data) ?? getStatusReason(status));
    return data;
  }

  async function fetchModels(credential: AiCredential, signal?: AbortSignal): Promise<AiModel[]> {
    const { modelsUrl, parseModels } = PROTOCOLS[credential.provider];
    const body = await sendRequest(credential, {
      method: "GET",
      url: modelsUrl,
      timeout: MODELS_TIMEOUT_MS,
      signal,
    });
    return parseOrReject(() => parseModels(body));
  }

  return {
    async verifyCredential(credential, signal) {
      await fetchModels(credential, signal);
    },
    listModels: async (provider, signal) => fetchModels(await requireCredential(provider), signal),
    async runTask({ provider, model }, task, signal) {
      const { taskUrl, createTaskBody, parseReplyText } = PROTOCOLS[provider];
      const body = await sendRequest(await requireCredential(provider), {
        method: "POST",
        url: taskUrl,
        data: createTaskBody(model, task),
        timeout: TASK_TIMEOUT_MS,
        signal,
      });
      return parseOrReject(() => task.replySchema.parse(JSON.parse(parseReplyText(body))));
    },
  };
}
