import type { UseQueryResult } from "@tanstack/react-query";

import { readAiConnection } from "@/db/ai-connection";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { useSettingQuery } from "@/db/hooks/use-setting";
import { AI_ENABLED_SETTING, type AiConnection } from "@/domain/ai/settings";
import { useServices } from "@/services/services-context";

export function useAiConnectionQuery(): UseQueryResult<AiConnection | null> {
  const { secureStore } = useServices();
  return useDatabaseQuery(["ai-connection"], (reader) => readAiConnection(reader, secureStore));
}

/** False while the setting loads, so that a hidden button never flashes. */
export function useIsAiEnabled(): boolean {
  return useSettingQuery(AI_ENABLED_SETTING).data === true;
}
