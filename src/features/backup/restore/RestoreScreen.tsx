import type { ReactNode } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";

import { ProgressStep } from "../ProgressStep";
import { PreviewStep } from "./PreviewStep";
import { RestoredStep } from "./RestoredStep";
import { SelectionStep } from "./SelectionStep";
import { useRestoreFlow } from "./use-restore-flow";

export function RestoreScreen(): ReactNode {
  const { state, task, pickArchive, startRestore } = useRestoreFlow();
  const header = <ScreenHeader navigation="back" overline="Your data" title="Restore" />;
  const stepProps = { header, task, onPickArchive: pickArchive };

  if (task.fraction !== null) {
    return (
      <ProgressStep
        header={header}
        icon="folder-open-outline"
        title="Restoring your journal"
        fraction={task.fraction}
        onCancel={task.cancelTask}
      />
    );
  }
  switch (state.step) {
    case "selection":
      return <SelectionStep {...stepProps} />;
    case "preview":
      return (
        <PreviewStep
          {...stepProps}
          archive={state.archive}
          fileName={state.fileName}
          onRestore={() => startRestore(state.archive)}
        />
      );
    case "restored":
      return <RestoredStep {...stepProps} journal={state.archive.journal} />;
  }
}
