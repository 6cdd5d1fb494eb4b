export type AiErrorReason =
  | "no-key"
  | "key-rejected"
  | "out-of-credit"
  | "rate-limited"
  | "model-unavailable"
  | "offline"
  | "timeout"
  | "cancelled"
  | "refused"
  | "malformed-reply";

/** Holds no cause and no response text: an axios error has the request headers, and OpenAI quotes a rejected key. */
export class AiError extends Error {
  override readonly name = "AiError";

  constructor(readonly reason: AiErrorReason) {
    super(`The AI request failed with reason ${reason}`);
  }
}
