import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { StepIntroduction } from "@/features/account/StepIntroduction";

import { countVaultItems, type JournalFile } from "../journal-file";
import type { StepProps } from "./step-props";

export function RestoredStep({
  header,
  task,
  journal,
  onPickArchive,
}: StepProps & { journal: JournalFile }): ReactNode {
  const { partNumber, partCount } = journal;
  const hasNextPart = partNumber < partCount;

  return (
    <ScreenContainer
      header={header}
      footer={
        <>
          {hasNextPart && (
            <Button
              label={`Choose part ${partNumber + 1}`}
              isLoading={task.isPending}
              onPress={onPickArchive}
            />
          )}
          <Button
            variant={hasNextPart ? "plain" : "primary"}
            label="Open my journal"
            onPress={() => router.dismissTo("/")}
          />
        </>
      }
    >
      <StepIntroduction
        icon="checkmark"
        title={partCount > 1 ? `Part ${partNumber} of ${partCount} restored` : "Your journal is restored"}
        message="Everything in that file is here now."
      />
      {countVaultItems(journal) > 0 && (
        <Notice
          icon="shield-checkmark-outline"
          title="Your Vault is encrypted again"
          message="The export itself isn't. Keep it somewhere private, or delete it."
        />
      )}
    </ScreenContainer>
  );
}
