import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { navigateBack } from "@/components/navigate-back";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { formatByteCount } from "@/domain/byte-format";
import { formatCount, joinDetails } from "@/domain/text-format";
import { StepIntroduction } from "@/features/account/StepIntroduction";

import { FailureNotice } from "../FailureNotice";
import type { ArchiveTask } from "../use-archive-task";
import type { SharedArchive } from "./share-archive";
import type { PartSelection } from "./write-archive";

interface SharedStepProps {
  header: ReactNode;
  archive: SharedArchive;
  task: ArchiveTask;
  onExportPart(selection: PartSelection): void;
}

/** The share sheet does not report whether the user saved the file, so this step never claims that they did. */
export function SharedStep({ header, archive, task, onExportPart }: SharedStepProps): ReactNode {
  const { plan, partIndex, fileName, byteCount, corruptItemCount } = archive;
  const partNumber = partIndex + 1;
  const hasNextPart = partNumber < plan.parts.length;

  return (
    // The key resets the scroll position, so that a failure is in view.
    <ScreenContainer
      key={task.error?.message}
      header={header}
      footer={
        <>
          {hasNextPart ? (
            <Button
              icon="share-outline"
              label={`Export part ${partNumber + 1}`}
              onPress={() => onExportPart({ plan, partIndex: partIndex + 1 })}
            />
          ) : (
            <Button label="Done" onPress={navigateBack} />
          )}
          <Button variant="plain" label="Share it again" onPress={() => onExportPart({ plan, partIndex })} />
        </>
      }
    >
      {task.error && <FailureNotice error={task.error} />}
      {corruptItemCount > 0 && (
        <Notice
          isError
          title={`${formatCount(corruptItemCount, "damaged item")} left out`}
          message="Part of your Vault can't be opened on this device. Everything else is in the file."
        />
      )}
      <StepIntroduction
        icon="checkmark"
        title={
          plan.parts.length > 1
            ? `Part ${partNumber} of ${plan.parts.length} exported`
            : "Your journal is exported"
        }
        message={
          hasNextPart
            ? "Let it finish saving before the next one."
            : "Check that it arrived where you sent it. Fondly doesn't keep a copy."
        }
      />
      <ListCard>
        <ListRow
          icon="document-outline"
          title={fileName}
          subtitle={joinDetails([
            formatByteCount(byteCount),
            plan.includesVault ? "Vault included, not encrypted" : "Vault left out",
          ])}
        />
      </ListCard>
    </ScreenContainer>
  );
}
