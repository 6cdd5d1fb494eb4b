import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { Sheet } from "@/components/Sheet";
import { SPACING } from "@/theme/layout";

export interface ImportProgress {
  finishedCount: number;
  totalCount: number;
}

/** Closing the sheet lets the import continue out of sight. */
export function ImportProgressSheet({ finishedCount, totalCount }: ImportProgress): ReactNode {
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed) return null;

  return (
    <Sheet title={`Adding ${finishedCount + 1} of ${totalCount}`} onClose={() => setIsClosed(true)}>
      <View style={{ gap: SPACING.md, padding: SPACING.xs }}>
        <ProgressBar label="Progress" fraction={(finishedCount + 0.5) / totalCount} />
        <AppText color="textSecondary">
          You can close this and carry on. Photos are saved without their location.
        </AppText>
      </View>
    </Sheet>
  );
}
