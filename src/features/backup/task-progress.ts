const TIME_SLICE_MS = 60;

export interface TaskOptions {
  /** Checked between chunks. An aborted task rejects and leaves nothing behind. */
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export type AddProgress = (byteCount: number) => Promise<void>;

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error("The task's signal was aborted");
}

/** Returns the function that a long loop awaits in each iteration. It rejects once `signal` is aborted. */
export function createTimeSlicer(signal?: AbortSignal, onSliceEnd?: () => void): () => Promise<void> {
  let sliceStartTime = performance.now();

  return async function yieldIfDue() {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onSliceEnd?.();
      // A phone's file calls are synchronous, so only a timer lets rendering and a tap on Cancel run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    assertNotAborted(signal);
  };
}

/** Returns the function to await after each chunk. */
export function trackProgress(totalByteCount: number, { signal, onProgress }: TaskOptions): AddProgress {
  let completedByteCount = 0;
  const yieldIfDue = createTimeSlicer(signal, () =>
    onProgress?.(Math.min(1, completedByteCount / Math.max(1, totalByteCount))),
  );

  return function addProgress(byteCount) {
    completedByteCount += byteCount;
    return yieldIfDue();
  };
}
