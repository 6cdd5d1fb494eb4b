import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { useSettingQuery } from "@/db/hooks/use-setting";
import { AI_ENABLED_SETTING, AI_PROVIDERS } from "@/domain/ai/settings";

import { useAiConnectionQuery } from "./ai-queries";

export function AiSettingsRow(): ReactNode {
  const { data: isEnabled } = useSettingQuery(AI_ENABLED_SETTING);
  const { data: connection } = useAiConnectionQuery();

  function getSubtitle(): string {
    if (isEnabled === false) return "Off";
    if (connection === undefined) return "With your own key";
    return connection ? `Using your ${AI_PROVIDERS[connection.provider].name} key` : "No key added";
  }

  return (
    <ListRow
      icon="sparkles-outline"
      title="AI"
      subtitle={getSubtitle()}
      onPress={() => router.push("/settings/ai")}
    />
  );
}
