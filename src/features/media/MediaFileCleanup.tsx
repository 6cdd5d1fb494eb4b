import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { showToast } from "@/components/ToastHost";
import { useDatabase } from "@/db/hooks/database-context";
import { deleteUnreferencedFiles } from "@/db/media-files";
import { IMPORT_CACHE_DIRECTORIES } from "@/domain/media-paths";
import { useServices } from "@/services/services-context";

import { formatImportSummary } from "./import/import-summary";
import { importPendingSelection } from "./import/library-picker";

/** At launch, finishes or removes what an interrupted import left. After each purge, removes the purged files. */
export function MediaFileCleanup(): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const { fileStore } = services;

  const { mutate: finishPendingImport } = useMutation({
    mutationFn: () => importPendingSelection(database, services),
    onSuccess: (result) => result && showToast({ message: formatImportSummary(result) }),
    meta: { errorMessage: "The photos you chose weren't added. Please choose them again." },
  });
  // The two deletions show no error, because the user cannot act on one and the next launch repeats them.
  const { mutate: deleteTemporaryFiles } = useMutation({
    async mutationFn() {
      for (const directory of Object.values(IMPORT_CACHE_DIRECTORIES)) {
        await fileStore.deleteDirectory(fileStore.getCacheUri(directory));
      }
    },
    // The picker copies a pending selection only when it is asked for it.
    onSettled: () => finishPendingImport(),
  });
  const { mutate: deletePurgedFiles } = useMutation({
    mutationFn: () => deleteUnreferencedFiles(database, fileStore),
  });

  useEffect(() => {
    deleteTemporaryFiles();
    deletePurgedFiles();
    return database.subscribeToChanges((changedTables) => {
      if (changedTables.has("media") && changedTables.has("tombstones")) deletePurgedFiles();
    });
  }, [database, deletePurgedFiles, deleteTemporaryFiles]);

  return null;
}
