import type { UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";

/**
 * Returns a function that runs `mutation` once, for an editor that closes in `onSuccess`. Later calls are ignored
 * unless the mutation failed, so a double tap on Save makes one record, even while the editor is animating away.
 */
export function useSingleSubmit<Input, Result>(
  mutation: UseMutationResult<Result, Error, Input>,
  onSuccess: (result: Result) => void,
): (input: Input) => void {
  const isSubmitted = useRef(false);

  return function submitOnce(input) {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    mutation.mutate(input, {
      onSuccess: (result) => onSuccess(result),
      onError() {
        isSubmitted.current = false;
      },
    });
  };
}
