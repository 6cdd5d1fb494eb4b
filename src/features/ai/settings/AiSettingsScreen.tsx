import { type ReactNode, useState } from "react";

import { ListCard } from "@/components/ListCard";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionHeader } from "@/components/SectionHeader";
import { SwitchRow } from "@/components/SwitchRow";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { AI_ENABLED_SETTING } from "@/domain/ai/settings";

import { useAiConnectionQuery } from "../ai-queries";
import { KeyForm } from "./KeyForm";
import { OwnSignRow } from "./OwnSignRow";
import { SentDataSection } from "./SentDataSection";
import { StoredKeyCard } from "./StoredKeyCard";

export function AiSettingsScreen(): ReactNode {
  const { data: isEnabled = AI_ENABLED_SETTING.defaultValue } = useSettingQuery(AI_ENABLED_SETTING);
  const enabledMutation = useSettingMutation(AI_ENABLED_SETTING);
  const connectionQuery = useAiConnectionQuery();
  const [isReplacingKey, setIsReplacingKey] = useState(false);

  return (
    <ScreenContainer header={<ScreenHeader navigation="back" overline="Settings" title="AI" />}>
      <ListCard>
        <SwitchRow
          icon="sparkles-outline"
          title="AI features"
          subtitle={isEnabled ? "Only when you tap an AI button" : "Every AI button is hidden"}
          value={isEnabled}
          onChange={enabledMutation.mutate}
        />
        {isEnabled && <OwnSignRow />}
      </ListCard>

      <SectionHeader title="Your key" />
      <QueryContent query={connectionQuery}>
        {(connection) =>
          connection && !isReplacingKey ? (
            <StoredKeyCard connection={connection} onReplace={() => setIsReplacingKey(true)} />
          ) : (
            <KeyForm storedProvider={connection?.provider ?? null} onClose={() => setIsReplacingKey(false)} />
          )
        }
      </QueryContent>

      <SentDataSection hasConsents={!!connectionQuery.data?.consentedFeatures.length} />
    </ScreenContainer>
  );
}
