import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { SectionHeader } from "@/components/SectionHeader";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { type MergeCounts, previewMerge } from "@/db/restore-comparison";
import { formatByteCount } from "@/domain/byte-format";
import { formatDay } from "@/domain/date-format";
import { getDeviceDay } from "@/domain/local-time";
import { formatCount, joinDetails } from "@/domain/text-format";
import { useToday } from "@/services/use-today";

import { FailureNotice } from "../FailureNotice";
import { countVaultItems } from "../journal-file";
import { JournalSummaryCard } from "../JournalSummaryCard";
import type { Archive } from "./open-archive";
import type { StepProps } from "./step-props";

interface PreviewStepProps extends StepProps {
  archive: Archive;
  fileName: string;
  onRestore(): void;
}

export function PreviewStep({
  header,
  task,
  archive,
  fileName,
  onPickArchive,
  onRestore,
}: PreviewStepProps): ReactNode {
  const today = useToday();
  const { journal } = archive;
  const { records, partNumber, partCount } = journal;
  const countsQuery = useDatabaseQuery(["restore-preview", archive.uri], (reader) =>
    previewMerge(reader, journal),
  );

  return (
    // The key resets the scroll position, so that a failure is in view.
    <ScreenContainer
      key={task.error?.message}
      header={header}
      footer={<Button label="Restore" disabled={task.isPending} onPress={onRestore} />}
    >
      {task.error && <FailureNotice error={task.error} />}
      <JournalSummaryCard
        title={`Exported ${formatDay(getDeviceDay(journal.exportedAt), today, "medium")}`}
        detail={joinDetails([fileName, formatByteCount(archive.byteCount)])}
        counts={{
          profileCount: records.profiles.length,
          dateCount: records.date_entries.length,
          mediaCount: records.media.length,
        }}
      />
      {partCount > 1 && (
        <Notice
          icon="copy-outline"
          title={`Part ${partNumber} of ${partCount}`}
          message="Restore every part, starting with part 1, to get your whole journal back."
        />
      )}
      <SectionHeader title="What will happen" />
      <QueryContent query={countsQuery}>
        {(counts) => <MergeSummary counts={counts} vaultItemCount={countVaultItems(journal)} />}
      </QueryContent>
      <Button
        variant="plain"
        label="Choose another file"
        isLoading={task.isPending}
        onPress={onPickArchive}
      />
    </ScreenContainer>
  );
}

function MergeSummary({
  counts,
  vaultItemCount,
}: {
  counts: MergeCounts;
  vaultItemCount: number;
}): ReactNode {
  const { missing, deleted, older, newer } = counts;
  return (
    <ListCard>
      {missing + deleted + older === 0 && (
        <ListRow
          icon="checkmark-circle-outline"
          title="Every entry is already here"
          subtitle="Only photos and videos missing from this device are added"
        />
      )}
      {missing > 0 && (
        <ListRow
          icon="add-circle-outline"
          title={`${formatCount(missing, "entry is", "entries are")} added`}
          subtitle="People, dates, flags and anything else that isn't here"
        />
      )}
      {deleted > 0 && (
        <ListRow
          icon="arrow-undo-outline"
          title={`${formatCount(deleted, "entry comes", "entries come")} back`}
          subtitle="Deleted here, but still in the export"
        />
      )}
      {older > 0 && (
        <ListRow
          icon="refresh-outline"
          title={`${formatCount(older, "entry is", "entries are")} updated`}
          subtitle="The export has the newer version"
        />
      )}
      {newer > 0 && (
        <ListRow
          icon="create-outline"
          title={formatCount(newer, "newer edit stays", "newer edits stay")}
          subtitle="Changed here since the export"
        />
      )}
      {vaultItemCount > 0 && (
        <ListRow
          icon="shield-checkmark-outline"
          title={`${formatCount(vaultItemCount, "item goes", "items go")} in the Vault`}
          subtitle="Encrypted on this device"
        />
      )}
    </ListCard>
  );
}
