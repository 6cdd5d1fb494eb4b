import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { FailureScreen } from "./FailureScreen";

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything you saved is still in your journal."
      onRetry={() => void retry()}
    />
  );
}
