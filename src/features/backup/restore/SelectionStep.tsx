import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { ScreenContainer } from "@/components/ScreenContainer";
import { StepIntroduction } from "@/features/account/StepIntroduction";

import { FailureNotice } from "../FailureNotice";
import type { StepProps } from "./step-props";

export function SelectionStep({ header, task, onPickArchive }: StepProps): ReactNode {
  return (
    // The key resets the scroll position, so that a refusal is in view.
    <ScreenContainer
      key={task.error?.message}
      header={header}
      footer={
        <Button
          label={task.error ? "Choose another file" : "Choose a file"}
          isLoading={task.isPending}
          onPress={onPickArchive}
        />
      }
    >
      {task.error && <FailureNotice error={task.error} />}
      <StepIntroduction
        icon="folder-open-outline"
        title="Bring your journal back"
        message="Choose a ZIP file you exported from Fondly. You'll see what's in it first."
      />
      <ListCard>
        <ListRow
          icon="arrow-undo-outline"
          title="What's missing comes back"
          subtitle="Even if you deleted it since"
        />
        <ListRow
          icon="create-outline"
          title="Newer edits stay"
          subtitle="And so does everything you've added"
        />
      </ListCard>
    </ScreenContainer>
  );
}
