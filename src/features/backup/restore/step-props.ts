import type { ReactNode } from "react";

import type { ArchiveTask } from "../use-archive-task";

export interface StepProps {
  header: ReactNode;
  task: ArchiveTask;
  onPickArchive(): void;
}
