import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";

import { showToast } from "@/components/ToastHost";
import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";

import { getImportErrorMessage } from "./import-error";
import { importMedia, type ImportResult } from "./import-media";
import { formatImportSummary } from "./import-summary";
import { ImportFailuresSheet } from "./ImportFailuresSheet";
import { type ImportProgress, ImportProgressSheet } from "./ImportProgressSheet";
import { pickProfileMedia } from "./library-picker";
import { discardPickedMedia } from "./prepare-media";

/** A profile's id, or a function that creates the profile once there is something to add to it. */
export type ProfileTarget = string | (() => Promise<string>);

interface LibraryImport {
  openLibrary(): void;
  isImporting: boolean;
  /** The progress or failure sheet, for the caller to render. */
  sheet: ReactNode;
}

export function useLibraryImport(target: ProfileTarget): LibraryImport {
  const database = useDatabase();
  const services = useServices();
  const navigation = useNavigation();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failedResult, setFailedResult] = useState<ImportResult | null>(null);

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function importFromLibrary(): Promise<void> {
    const pickedItems = await pickProfileMedia(
      database,
      services,
      typeof target === "string" ? target : null,
    );
    if (pickedItems.length === 0) return;
    try {
      const result = await importMedia(database, services, {
        profileId: typeof target === "string" ? target : await target(),
        pickedItems,
        onProgress: (finishedCount) => setProgress({ finishedCount, totalCount: pickedItems.length }),
      });
      reportResult(result);
    } finally {
      setProgress(null);
      for (const picked of pickedItems) await discardPickedMedia(services.fileStore, picked);
    }
  }

  function reportResult(result: ImportResult): void {
    const hasFailures = result.failures.length > 0;
    services.playHaptic(hasFailures ? "error" : "success");
    if (hasFailures && isMounted.current && navigation.isFocused()) setFailedResult(result);
    else showToast({ message: formatImportSummary(result) });
  }

  const mutation = useMutation({
    mutationFn: importFromLibrary,
    onError: (error) => showToast({ message: getImportErrorMessage(error) }),
  });

  return {
    openLibrary: () => mutation.mutate(),
    isImporting: mutation.isPending,
    sheet: progress ? (
      <ImportProgressSheet {...progress} />
    ) : (
      failedResult && <ImportFailuresSheet result={failedResult} onClose={() => setFailedResult(null)} />
    ),
  };
}
