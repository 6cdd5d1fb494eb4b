import type { Database } from "@/db/database";
import { getDeviceDay } from "@/domain/local-time";
import type { Services } from "@/services/services";

import { EXPORT_DIRECTORY, scheduleDirectoryDeletion, SHARED_EXPORT_DIRECTORY } from "../archive-files";
import { getUsableByteCount, sumByteCounts } from "../free-storage";
import { assertNotAborted, type TaskOptions } from "../task-progress";
import { type ExportResult, type PartSelection, writeArchive } from "./write-archive";

const ZIP_FILE_TYPE = { mimeType: "application/zip", uniformTypeId: "public.zip-archive" };

export interface SharedArchive extends PartSelection, ExportResult {
  fileName: string;
  byteCount: number;
}

function formatFileName({ plan, partIndex }: PartSelection): string {
  const partSuffix = plan.parts.length > 1 ? `-part-${partIndex + 1}-of-${plan.parts.length}` : "";
  return `Fondly-${getDeviceDay(plan.exportedAt)}${partSuffix}.zip`;
}

/** Writes one part of a plan, hands it to the share sheet, and deletes it once no other app can need it. */
export async function shareArchive(
  database: Database,
  services: Services,
  selection: PartSelection,
  options: TaskOptions = {},
): Promise<SharedArchive> {
  const { fileStore, sharing, clock } = services;
  // An earlier archive that is still retained gives up its storage only when this one needs it.
  if (
    sumByteCounts(selection.plan.parts[selection.partIndex] ?? []) > (await getUsableByteCount(fileStore))
  ) {
    await fileStore.deleteDirectory(fileStore.getCacheUri(SHARED_EXPORT_DIRECTORY));
  }

  const fileName = formatFileName(selection);
  const targetUri = fileStore.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
  try {
    const result = await writeArchive(database, services, { ...selection, ...options, targetUri });
    assertNotAborted(options.signal);
    options.onProgress?.(1);
    const byteCount = (await fileStore.getByteCount(targetUri)) ?? 0;

    const sharedDirectory = `${SHARED_EXPORT_DIRECTORY}/${clock.now()}`;
    const sharedUri = fileStore.getCacheUri(`${sharedDirectory}/${fileName}`);
    await fileStore.moveFile(targetUri, sharedUri);
    await sharing
      .shareFile(sharedUri, ZIP_FILE_TYPE)
      .finally(() => scheduleDirectoryDeletion(services, sharedDirectory, services.sharedFileRetentionMs));
    return { ...selection, ...result, fileName, byteCount };
  } finally {
    await fileStore.deleteFile(targetUri);
  }
}
