import Constants from "expo-constants";
import { z } from "zod";

import type { AccountServices } from "@/services/account-services";
import { createApiClient } from "@/services/api-client";
import type { CoreServices } from "@/services/services";

import { fileTransfer } from "./file-transfer";

const extraConfigSchema = z.object({ apiUrl: z.string() });

export function createAccountAdapters({ secureStore }: CoreServices): AccountServices {
  const { apiUrl } = extraConfigSchema.parse(Constants.expoConfig?.extra);
  return { apiClient: createApiClient({ baseUrl: apiUrl, secureStore, fileTransfer }) };
}
