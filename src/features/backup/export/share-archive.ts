import type { Database } from "@/db/database";
import { getDeviceDay } from "@/domain/local-time";
import type { Services } from "@/services/services";
import { deleteSharedFiles, shareTemporaryFile } from "@/services/shared-files";

import { EXPORT_DIRECTORY } from "../archive-files";
import { getUsableByteCount, sumByteCounts } from "../free-storage";
import { assertNotAborted, type TaskOptions } from "../task-progress";
import { type ExportResult, type PartSelection, writeArchive } from "./write-archive";

export interface SharedArchive extends PartSelection, ExportResult {
  fileName: string;
  byteCount: number;
}

interface ShareOptions extends TaskOptions {
  /** Called once the archive is written. False deletes it unshared. */
  confirmSharing?(): Promise<boolean>;
}

function formatFileName({ plan, partIndex }: PartSelection): string {
  const partSuffix = plan.parts.length > 1 ? `-part-${partIndex + 1}-of-${plan.parts.length}` : "";
  return `Fondly-${getDeviceDay(plan.exportedAt)}${partSuffix}.zip`;
}

/** Writes one part of a plan and hands it to the share sheet. Resolves to null when `confirmSharing` refuses. */
export async function shareArchive(
  database: Database,
  services: Services,
  selection: PartSelection,
  { confirmSharing, ...options }: ShareOptions = {},
): Promise<SharedArchive | null> {
  const { fileStore } = services;
  const requiredByteCount = sumByteCounts(selection.plan.parts[selection.partIndex] ?? []);
  // An earlier archive is deleted before its retention time only when this one needs its storage.
  if (requiredByteCount > (await getUsableByteCount(fileStore))) await deleteSharedFiles(services);

  const fileName = formatFileName(selection);
  const targetUri = fileStore.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
  try {
    const result = await writeArchive(database, services, { ...selection, ...options, targetUri });
    assertNotAborted(options.signal);
    options.onProgress?.(1);
    if (confirmSharing && !(await confirmSharing())) return null;
    const byteCount = (await fileStore.getByteCount(targetUri)) ?? 0;

    await shareTemporaryFile(services, {
      fileName,
      mimeType: "application/zip",
      uniformTypeId: "public.zip-archive",
      writeFile: (sharedUri) => fileStore.moveFile(targetUri, sharedUri),
    });
    return { ...selection, ...result, fileName, byteCount };
  } finally {
    await fileStore.deleteFile(targetUri);
  }
}
