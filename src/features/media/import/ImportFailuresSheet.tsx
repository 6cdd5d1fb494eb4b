import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";

import { IMPORT_FAILURE_MESSAGES } from "./import-error";
import type { ImportResult } from "./import-media";
import { formatImportTitle } from "./import-summary";

export function ImportFailuresSheet({
  result,
  onClose,
}: {
  result: ImportResult;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet
      title={formatImportTitle(result)}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      <ListCard>
        {result.failures.map(({ picked, reason }) => (
          <ListRow
            key={picked.uri}
            icon={picked.kind === "video" ? "videocam-outline" : "image-outline"}
            title={picked.fileName ?? (picked.kind === "video" ? "Video" : "Photo")}
            subtitle={IMPORT_FAILURE_MESSAGES[reason]}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
