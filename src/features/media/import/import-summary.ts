import { formatMediaCount } from "@/domain/media-format";

import { IMPORT_FAILURE_MESSAGES } from "./import-error";
import type { ImportResult } from "./import-media";

/** Returns "Added 3 photos", "Added 2 of 3" or "Nothing was added". */
export function formatImportTitle({ importedItems, failures }: ImportResult): string {
  if (importedItems.length === 0) return "Nothing was added";
  if (failures.length === 0) return `Added ${formatMediaCount(importedItems)}`;
  return `Added ${importedItems.length} of ${importedItems.length + failures.length}`;
}

/** Returns the title followed by each distinct cause of failure, for a toast. */
export function formatImportSummary(result: ImportResult): string {
  const messages = new Set(result.failures.map(({ reason }) => IMPORT_FAILURE_MESSAGES[reason]));
  return [formatImportTitle(result) + (messages.size > 0 ? "." : ""), ...messages].join(" ");
}
