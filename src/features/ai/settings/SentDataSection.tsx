import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";
import { showToast } from "@/components/ToastHost";
import { updateAiConnection } from "@/db/ai-connection";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { MAX_SUMMARY_NOTE_COUNT } from "@/domain/ai/notes-summary";

export function SentDataSection({ hasConsents }: { hasConsents: boolean }): ReactNode {
  const mutation = useDatabaseMutation(updateAiConnection);

  function resetConsents(): void {
    mutation.mutate(
      { consentedFeatures: [] },
      { onSuccess: () => showToast({ message: "Each feature will ask before its next use" }) },
    );
  }

  return (
    <>
      <SectionHeader title="What the AI can see" />
      <ListCard>
        <ListRow icon="planet-outline" title="Astro compatibility" subtitle="Your sign and theirs" />
        <ListRow
          icon="bulb-outline"
          title="Date ideas"
          subtitle={`Notes from up to ${MAX_SUMMARY_NOTE_COUNT} dates with one person, without profile names or contact details`}
        />
        <ListRow
          icon="pricetags-outline"
          title="Photo badges"
          subtitle="A smaller copy of the one photo you choose, never from your Vault"
        />
      </ListCard>
      {hasConsents && (
        <Button variant="secondary" label="Ask me again before sending" onPress={resetConsents} />
      )}
    </>
  );
}
