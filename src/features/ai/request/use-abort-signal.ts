import { useEffect, useRef } from "react";

/** Returns a function that creates a request's signal. The next call aborts it, and so does unmounting. */
export function useAbortSignal(): () => AbortSignal {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return function createSignal() {
    controller.current?.abort();
    controller.current = new AbortController();
    return controller.current.signal;
  };
}
