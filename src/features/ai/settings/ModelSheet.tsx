import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Icon } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { LoadingIndicator } from "@/components/LoadingIndicator";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { updateAiConnection } from "@/db/ai-connection";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { AI_PROVIDERS, type AiConnection } from "@/domain/ai/settings";
import { useServices } from "@/services/services-context";

import { AiErrorNotice } from "./AiErrorNotice";

/** Lists the provider's current models, so that a retired default needs no app update. */
export function ModelSheet({
  connection,
  onClose,
}: {
  connection: AiConnection;
  onClose(): void;
}): ReactNode {
  const { aiClient } = useServices();
  const { provider, model } = connection;
  const { name: providerName, defaultModel } = AI_PROVIDERS[provider];
  const mutation = useDatabaseMutation(updateAiConnection);
  const query = useQuery({
    queryKey: ["ai-models", provider],
    queryFn: ({ signal }) => aiClient.listModels(provider, signal),
    gcTime: 0,
  });

  function renderContent(): ReactNode {
    if (query.isPending) return <LoadingIndicator />;
    if (query.isError) {
      return <AiErrorNotice error={query.error} provider={provider} onRetry={() => void query.refetch()} />;
    }
    if (query.data.length === 0) {
      return (
        <Notice
          message={`This key has no model that Fondly can use. Check its permissions with ${providerName}.`}
        />
      );
    }
    return (
      <ListCard>
        {query.data.map(({ id, name }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === model}
            title={name}
            subtitle={id === defaultModel ? "Recommended" : undefined}
            trailing={id === model ? <Icon name="checkmark" /> : null}
            onPress={() => mutation.mutate({ model: id }, { onSuccess: onClose })}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Sheet title="Model" onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
