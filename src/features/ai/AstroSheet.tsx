import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { QueryFallback } from "@/components/QueryContent";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { OWN_ZODIAC_SETTING } from "@/domain/ai/settings";
import { createAstroTask } from "@/domain/ai/tasks";
import type { Profile } from "@/domain/profile";

import { AstroReadingCards } from "./AstroReadingCards";
import { AiSheet } from "./request/AiSheet";
import { SignPicker } from "./SignPicker";

export function AstroSheet({ profile, onClose }: { profile: Profile; onClose(): void }): ReactNode {
  const ownSignQuery = useSettingQuery(OWN_ZODIAC_SETTING);
  const ownSignMutation = useSettingMutation(OWN_ZODIAC_SETTING);
  const ownSign = ownSignQuery.data ?? null;
  const otherSign = profile.zodiac;

  function renderInputPrompt(): ReactNode {
    if (!otherSign) {
      return (
        <EmptyState
          icon="planet-outline"
          title="What's their sign?"
          message={`Add a birthday or a sign for ${profile.name}, then come back for your reading.`}
        >
          <Button label="Edit profile" onPress={() => router.push(`/profiles/${profile.id}/edit`)} />
        </EmptyState>
      );
    }
    if (ownSignQuery.data === undefined) return <QueryFallback query={ownSignQuery} />;
    return (
      <>
        <Notice
          icon="planet-outline"
          title="What's your sign?"
          message="You can change it later in Settings."
        />
        <SignPicker value={ownSign} onChange={ownSignMutation.mutate} />
      </>
    );
  }

  return (
    <AiSheet
      title="Astro compatibility"
      pendingMessage="Reading the stars…"
      prepareTask={ownSign && otherSign && (async () => createAstroTask(ownSign, otherSign))}
      inputPrompt={renderInputPrompt()}
      renderReply={(reading) =>
        ownSign &&
        otherSign && <AstroReadingCards reading={reading} ownSign={ownSign} otherSign={otherSign} />
      }
      onClose={onClose}
    />
  );
}
