import { z } from "zod";

import type { SettingDefinition } from "../setting";
import { ZODIAC_SIGNS, type ZodiacSign } from "../zodiac";

export const aiProviderSchema = z.enum(["openai", "anthropic"]);
export type AiProvider = z.infer<typeof aiProviderSchema>;

export const AI_PROVIDERS: Record<AiProvider, { name: string; defaultModel: string; keysUrl: string }> = {
  openai: { name: "OpenAI", defaultModel: "gpt-5.4-mini", keysUrl: "https://platform.openai.com/api-keys" },
  anthropic: {
    name: "Anthropic",
    defaultModel: "claude-haiku-5-5",
    keysUrl: "https://platform.claude.com/settings/keys",
  },
};

const aiFeatureSchema = z.enum(["astro-compatibility", "date-ideas", "photo-labels"]);
export type AiFeature = z.infer<typeof aiFeatureSchema>;

const aiConnectionSchema = z.object({
  provider: aiProviderSchema,
  model: z.string(),
  /** The features that the user allowed for `provider`. */
  consentedFeatures: z.array(aiFeatureSchema),
});

/** Everything about the stored API key except the key. */
export type AiConnection = z.infer<typeof aiConnectionSchema>;

export const AI_CONNECTION_SETTING: SettingDefinition<AiConnection | null> = {
  key: "aiConnection",
  scope: "device",
  schema: aiConnectionSchema.nullable(),
  defaultValue: null,
};

export const AI_ENABLED_SETTING: SettingDefinition<boolean> = {
  key: "aiEnabled",
  scope: "synced",
  schema: z.boolean(),
  defaultValue: true,
};

export const OWN_ZODIAC_SETTING: SettingDefinition<ZodiacSign | null> = {
  key: "ownZodiac",
  scope: "synced",
  schema: z.enum(ZODIAC_SIGNS).nullable(),
  defaultValue: null,
};
