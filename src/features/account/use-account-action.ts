import { useRef, useState } from "react";

export interface AccountActionState {
  isPending: boolean;
  error: Error | null;
}

interface AccountAction extends AccountActionState {
  /** Resolves to null when `action` fails, or is skipped because another is running. */
  runAction<Result>(action: () => Promise<Result>): Promise<Result | null>;
  clearError(): void;
}

/** Runs one step of a flow at a time, so that a double tap cannot open two passkey prompts, and keeps its error. */
export function useAccountAction(): AccountAction {
  const [state, setState] = useState<AccountActionState>({ isPending: false, error: null });
  const isRunning = useRef(false);

  return {
    ...state,
    async runAction(action) {
      if (isRunning.current) return null;
      isRunning.current = true;
      setState({ isPending: true, error: null });
      try {
        const result = await action();
        setState({ isPending: false, error: null });
        return result;
      } catch (error) {
        setState({ isPending: false, error: error instanceof Error ? error : new Error(String(error)) });
        return null;
      } finally {
        isRunning.current = false;
      }
    },
    clearError: () => setState((current) => ({ ...current, error: null })),
  };
}
