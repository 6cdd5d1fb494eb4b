import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionHeader } from "@/components/SectionHeader";
import { SwitchRow } from "@/components/SwitchRow";
import { type ExportSummary, readExportSummary } from "@/db/export-contents";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { formatByteCount } from "@/domain/byte-format";
import { MissingOriginalsCard } from "@/features/account/sign-out/MissingOriginalsCard";

import { MAX_ARCHIVE_BYTES } from "../archive-limits";
import { FailureNotice } from "../FailureNotice";
import { JournalSummaryCard } from "../JournalSummaryCard";
import { ProgressStep } from "../ProgressStep";
import { SharedStep } from "./SharedStep";
import { useExportFlow } from "./use-export-flow";

function describeExport({ profileCount, mediaByteCount }: ExportSummary): string {
  if (profileCount === 0) return "Nobody's in it yet, but you can export your settings and reminders.";
  const contents = "With every note, rating and flag, as a ZIP file";
  if (mediaByteCount === 0) return `${contents}.`;
  const parts =
    mediaByteCount > MAX_ARCHIVE_BYTES ? `, in parts of up to ${formatByteCount(MAX_ARCHIVE_BYTES)}` : "";
  return `${contents} of at least ${formatByteCount(mediaByteCount)}${parts}.`;
}

export function ExportScreen(): ReactNode {
  const summaryQuery = useDatabaseQuery(["export-summary"], readExportSummary);
  const { task, sharedArchive, startExport, exportPart } = useExportFlow();
  const [includesVault, setIncludesVault] = useState(false);
  const header = <ScreenHeader navigation="back" overline="Your data" title="Export" />;

  if (task.fraction !== null) {
    return (
      <ProgressStep
        header={header}
        icon="archive-outline"
        title="Packing your journal"
        fraction={task.fraction}
        onCancel={task.cancelTask}
      />
    );
  }
  if (sharedArchive)
    return <SharedStep header={header} archive={sharedArchive} task={task} onExportPart={exportPart} />;

  return (
    // The key resets the scroll position, so that a failure is in view.
    <ScreenContainer
      key={task.error?.message}
      header={header}
      footer={
        <Button
          icon="share-outline"
          label={includesVault ? "Unlock and export" : "Export my journal"}
          isLoading={task.isPending}
          onPress={() => startExport(includesVault)}
        />
      }
    >
      {task.error && <FailureNotice error={task.error} />}
      <QueryContent query={summaryQuery}>
        {(summary) => (
          <JournalSummaryCard title="Your whole journal" detail={describeExport(summary)} counts={summary} />
        )}
      </QueryContent>
      <MissingOriginalsCard />
      <ListCard>
        <SwitchRow
          icon="shield-checkmark-outline"
          title="Include the Vault"
          subtitle={
            includesVault
              ? "Its photos and videos won't be encrypted in the file"
              : "Left out unless you unlock it"
          }
          value={includesVault}
          onChange={setIncludesVault}
        />
        <ListRow
          icon="lock-open-outline"
          title="Keep it somewhere private"
          subtitle="The file has no password. Anyone who has it can read it."
        />
      </ListCard>
      <AppText variant="caption" align="center">
        Never included: Recently deleted, Rescue Call, your AI key, your sign-in and your recovery code.
      </AppText>

      <SectionHeader title="Have an export?" />
      <ListCard>
        <ListRow
          icon="folder-open-outline"
          title="Restore an export"
          subtitle="Brings back what's missing"
          onPress={() => router.push("/restore")}
        />
      </ListCard>
    </ScreenContainer>
  );
}
