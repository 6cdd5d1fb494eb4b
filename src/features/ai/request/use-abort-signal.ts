import { useEffect, useRef } from "react";

/** A signal is aborted by `abortRequest`, by the next `createSignal` and by unmounting. */
export function useAbortSignal(): { createSignal(): AbortSignal; abortRequest(): void } {
  const controller = useRef<AbortController>(null);
  const abortRequest = (): void => controller.current?.abort();
  useEffect(() => abortRequest, []);

  function createSignal(): AbortSignal {
    abortRequest();
    controller.current = new AbortController();
    return controller.current.signal;
  }

  return { createSignal, abortRequest };
}
