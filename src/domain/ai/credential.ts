import { z } from "zod";

import { cleanPastedText } from "../pasted-text";
import { AI_PROVIDERS, type AiProvider, aiProviderSchema } from "./settings";

/** A key is stored and passed only together with its provider, so that no other provider can receive it. */
export interface AiCredential {
  provider: AiProvider;
  apiKey: string;
}

const MAX_KEY_LENGTH = 500;

// What surrounds a key that was copied from a header, a shell profile or a .env file.
const KEY_WRAPPER = /^(?:Bearer\s+|(?:export\s+)?[A-Z_]+_KEY\s*=\s*)?["'“‘]?|["'”’]$/g;

function detectProvider(apiKey: string): AiProvider | null {
  const prefix = /sk-(?:ant-)?/i.exec(apiKey)?.[0].toLowerCase();
  if (prefix === undefined) return null;
  return prefix === "sk-ant-" ? "anthropic" : "openai";
}

export const aiCredentialFormSchema = z
  .object({
    provider: aiProviderSchema,
    apiKey: z
      .string()
      .overwrite((text) => cleanPastedText(text).replace(KEY_WRAPPER, ""))
      .min(1, "Paste your key first.")
      .max(MAX_KEY_LENGTH, "That's too long for a key. Copy only the key.")
      .regex(/^[!-~]*$/, "A key has no spaces or special symbols. Copy it again, in full."),
  })
  .superRefine(({ provider, apiKey }, context) => {
    const detectedProvider = detectProvider(apiKey);
    if (detectedProvider === null || detectedProvider === provider) return;
    const { name } = AI_PROVIDERS[detectedProvider];
    context.addIssue({
      code: "custom",
      path: ["apiKey"],
      message: `That looks like an ${name} key. Choose ${name} above to use it.`,
    });
  });
