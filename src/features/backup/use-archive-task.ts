import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useServices } from "@/services/services-context";

import { assertNotAborted, type TaskOptions } from "./task-progress";

type Task = (options: Required<TaskOptions>) => Promise<void>;

/** A cancelled task finishes its cleanup before the next one starts. */
const ARCHIVE_SCOPE = { id: "archive" };

export interface ArchiveTask {
  isPending: boolean;
  /** Null until the running task reports progress. */
  fraction: number | null;
  error: Error | null;
  /** Does nothing while another task runs. */
  runTask(task: Task): void;
  cancelTask(): void;
}

/** Runs one long task at a time with the screen awake. Leaving the screen cancels it. */
export function useArchiveTask(): ArchiveTask {
  const { handset } = useServices();
  const [fraction, setFraction] = useState<number | null>(null);
  const activeController = useRef<AbortController>(null);

  const { mutate, reset, isPending, error } = useMutation({
    scope: ARCHIVE_SCOPE,
    gcTime: 0,
    async mutationFn({ task, signal }: { task: Task; signal: AbortSignal }) {
      assertNotAborted(signal);
      const allowSleep = handset.keepScreenAwake();
      await task({ signal, onProgress: (value) => signal.aborted || setFraction(value) }).finally(allowSleep);
    },
  });
  useEffect(() => () => activeController.current?.abort(), []);

  return {
    isPending,
    fraction: isPending ? fraction : null,
    error,
    runTask(task) {
      if (activeController.current) return;
      activeController.current = new AbortController();
      setFraction(null);
      mutate(
        { task, signal: activeController.current.signal },
        { onSettled: () => (activeController.current = null) },
      );
    },
    cancelTask() {
      activeController.current?.abort();
      activeController.current = null;
      reset();
    },
  };
}
