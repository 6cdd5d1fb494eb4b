import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";

import { confirmAction } from "@/components/ConfirmationHost";
import { Icon } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { removeAiKey } from "@/db/ai-connection";
import { useDatabase } from "@/db/hooks/database-context";
import { AI_PROVIDERS, type AiConnection } from "@/domain/ai/settings";
import { useServices } from "@/services/services-context";
import { useTheme } from "@/theme/theme-context";

import { useAbortSignal } from "../request/use-abort-signal";
import { AiErrorNotice } from "./AiErrorNotice";
import { ModelSheet } from "./ModelSheet";

export function StoredKeyCard({
  connection,
  onReplace,
}: {
  connection: AiConnection;
  onReplace(): void;
}): ReactNode {
  const database = useDatabase();
  const { aiClient, secureStore } = useServices();
  const { colors } = useTheme();
  const { createSignal } = useAbortSignal();
  const [isChoosingModel, setIsChoosingModel] = useState(false);
  const { provider, model } = connection;
  const { name } = AI_PROVIDERS[provider];

  const keyTest = useMutation({ mutationFn: () => aiClient.listModels(provider, createSignal()) });
  const removal = useMutation({
    mutationFn: () => removeAiKey(database, secureStore),
    meta: { errorMessage: "Your key wasn't removed. Please try again." },
  });
  const testRowProps = {
    idle: { subtitle: "Free, and sends nothing from your journal" },
    pending: {
      subtitle: `Checking with ${name}…`,
      trailing: <ActivityIndicator aria-hidden color={colors.textSecondary} />,
    },
    success: { subtitle: "Your key works", trailing: <Icon name="checkmark-circle" color="positive" /> },
    error: {
      subtitle: "The test didn't pass. See why below.",
      trailing: <Icon name="alert-circle" color="negative" />,
    },
  }[keyTest.status];

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Remove your key?",
      message: `AI features stop until you add one again. The key stays active in your ${name} account.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="key-outline"
          title={`${name} key`}
          subtitle="Replace it or switch provider"
          onPress={onReplace}
        />
        <ListRow
          icon="hardware-chip-outline"
          title="Model"
          subtitle={model}
          onPress={() => setIsChoosingModel(true)}
        />
        <ListRow icon="pulse-outline" title="Test key" {...testRowProps} onPress={keyTest.mutate} />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Remove key"
          trailing={null}
          onPress={confirmRemoval}
        />
      </ListCard>
      {keyTest.error && <AiErrorNotice error={keyTest.error} provider={provider} />}
      {isChoosingModel && <ModelSheet connection={connection} onClose={() => setIsChoosingModel(false)} />}
    </>
  );
}
