import { useEffect, useState } from "react";

import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";
import { useSyncEngine } from "@/sync/hooks/sync-engine-context";

import { ArchiveError } from "../archive-error";
import { RESTORE_DIRECTORY } from "../archive-files";
import { assertNotAborted } from "../task-progress";
import { type ArchiveTask, useArchiveTask } from "../use-archive-task";
import { type Archive, openArchive } from "./open-archive";
import { restoreArchive } from "./restore-archive";

type RestoreState =
  | { step: "selection" }
  | { step: "preview"; archive: Archive; fileName: string }
  | { step: "restored"; archive: Archive };

interface RestoreFlow {
  state: RestoreState;
  task: ArchiveTask;
  pickArchive(): void;
  startRestore(archive: Archive): void;
}

export function useRestoreFlow(): RestoreFlow {
  const database = useDatabase();
  const services = useServices();
  const { archivePicker, fileStore, createId, playHaptic } = services;
  const engine = useSyncEngine();
  const task = useArchiveTask();
  const [state, setState] = useState<RestoreState>({ step: "selection" });

  // The copy of the archive is plaintext, so it lasts only as long as its preview. Launch repeats a failed deletion.
  useEffect(() => {
    if (state.step !== "preview") return;
    return () => void Promise.allSettled([fileStore.deleteFile(state.archive.uri)]);
  }, [fileStore, state]);

  return {
    state,
    task,
    pickArchive: () =>
      task.runTask(async ({ signal }) => {
        const uri = fileStore.getCacheUri(`${RESTORE_DIRECTORY}/${createId()}.zip`);
        try {
          const fileName = await archivePicker.pickArchive(uri);
          if (fileName === null) return;
          const archive = await openArchive(fileStore, uri);
          assertNotAborted(signal);
          setState({ step: "preview", archive, fileName });
        } catch (error) {
          setState({ step: "selection" });
          await fileStore.deleteFile(uri);
          throw error;
        }
      }),
    startRestore: (archive) =>
      task.runTask(async (options) => {
        options.onProgress(0);
        // The merge can overrule only the deletions that this device knows of. Offline, it proceeds without them.
        await engine.syncNow();
        try {
          await restoreArchive(database, services, archive, options);
        } catch (error) {
          if (error instanceof ArchiveError) setState({ step: "selection" });
          throw error;
        }
        playHaptic("success");
        setState({ step: "restored", archive });
      }),
  };
}
