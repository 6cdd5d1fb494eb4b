import { z } from "zod";

import type { SettingDefinition } from "./setting";

const keyStateSchema = z.object({
  /** The root secret that wraps new file keys. Null until one is needed. */
  activeSecretId: z.string().nullable(),
  /** A secret that the keychain lost while file keys were wrapped by it. The active one is then provisional. */
  missingSecretId: z.string().nullable(),
  /** Whether the journal's secret may exist outside this device: shown as a code, or used for an account. */
  isSecretDisclosed: z.boolean(),
});
export type KeyState = z.infer<typeof keyStateSchema>;

export const KEY_STATE_SETTING: SettingDefinition<KeyState> = {
  key: "keyState",
  scope: "device",
  schema: keyStateSchema,
  defaultValue: { activeSecretId: null, missingSecretId: null, isSecretDisclosed: false },
};

/** The secret whose recovery code the Vault has shown. A new secret has a new code, which it shows again. */
export const VAULT_INTRODUCED_SECRET_SETTING: SettingDefinition<string | null> = {
  key: "vaultIntroducedSecretId",
  scope: "device",
  schema: z.string().nullable(),
  defaultValue: null,
};
