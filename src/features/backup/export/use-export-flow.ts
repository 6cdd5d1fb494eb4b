import { useState } from "react";

import { confirmAction } from "@/components/ConfirmationHost";
import { useDatabase } from "@/db/hooks/database-context";
import { formatMediaCount } from "@/features/account/unsynced-text";
import { useOwnerCheck } from "@/features/vault/use-owner-check";
import { useServices } from "@/services/services-context";

import { ConcurrentChangeError } from "../concurrent-change-error";
import type { TaskOptions } from "../task-progress";
import { type ArchiveTask, useArchiveTask } from "../use-archive-task";
import { type ExportPlan, planExport } from "./plan-export";
import { shareArchive, type SharedArchive } from "./share-archive";
import { useInterruptionTracker } from "./use-interruption-tracker";
import type { PartSelection } from "./write-archive";

const VAULT_PROMPT = "Export your Vault";

interface ExportFlow {
  task: ArchiveTask;
  /** The archive that was last handed to the share sheet. */
  sharedArchive: SharedArchive | null;
  startExport(includesVault: boolean): void;
  exportPart(selection: PartSelection): void;
}

async function confirmMissingOriginals({ missingOriginalCount }: ExportPlan): Promise<boolean> {
  if (missingOriginalCount === 0) return true;
  return confirmAction({
    title: `Leave out ${formatMediaCount(missingOriginalCount)}?`,
    message: "An export can only hold the photos and videos that are on this device.",
    confirmLabel: "Export the rest",
  });
}

async function confirmParts({ parts, exceedsFreeStorage }: ExportPlan): Promise<boolean> {
  if (parts.length === 1) return true;
  const cause = exceedsFreeStorage
    ? "This device doesn't have room for your whole journal in one file."
    : "Your journal is too big for one file.";
  return confirmAction({
    title: `Export in ${parts.length} parts?`,
    message: `${cause} Save the parts one at a time, somewhere off this device. Together they hold everything.`,
    confirmLabel: "Export part 1",
  });
}

export function useExportFlow(): ExportFlow {
  const database = useDatabase();
  const services = useServices();
  const confirmOwner = useOwnerCheck();
  const task = useArchiveTask();
  const { startTracking, wasInterrupted } = useInterruptionTracker();
  const [sharedArchive, setSharedArchive] = useState<SharedArchive | null>(null);

  async function authorizeExport(includesVault: boolean): Promise<boolean> {
    if (includesVault && !(await confirmOwner(VAULT_PROMPT))) return false;
    startTracking();
    return true;
  }

  // The share sheet would draw above the app lock and a Rescue Call. This confirmation draws below both.
  async function confirmSharing({ includesVault }: ExportPlan): Promise<boolean> {
    if (!wasInterrupted()) return true;
    const isConfirmed = await confirmAction({
      title: "Your export is ready",
      message: "Choose where to save it. Fondly doesn't keep a copy.",
      confirmLabel: "Save or share",
      cancelLabel: "Discard",
    });
    return isConfirmed && authorizeExport(includesVault);
  }

  async function sharePart(selection: PartSelection, options: Required<TaskOptions>): Promise<void> {
    options.onProgress(0);
    try {
      const archive = await shareArchive(database, services, selection, {
        ...options,
        confirmSharing: () => confirmSharing(selection.plan),
      });
      if (archive) setSharedArchive(archive);
    } catch (error) {
      // The plan is out of date, so its remaining parts would fail again.
      if (error instanceof ConcurrentChangeError) setSharedArchive(null);
      throw error;
    }
  }

  return {
    task,
    sharedArchive,
    startExport: (includesVault) =>
      task.runTask(async (options) => {
        if (!(await authorizeExport(includesVault))) return;
        const plan = await planExport(database, services, { includesVault, signal: options.signal });
        if ((await confirmMissingOriginals(plan)) && (await confirmParts(plan))) {
          await sharePart({ plan, partIndex: 0 }, options);
        }
      }),
    exportPart: (selection) =>
      task.runTask(async (options) => {
        if (await authorizeExport(selection.plan.includesVault)) await sharePart(selection, options);
      }),
  };
}
