import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import type { AiProvider } from "@/domain/ai/settings";

import { describeAiError } from "../error-descriptions";

interface AiErrorNoticeProps {
  error: Error;
  provider: AiProvider;
  onRetry?(): void;
}

export function AiErrorNotice({ error, provider, onRetry }: AiErrorNoticeProps): ReactNode {
  const { title, message } = describeAiError(error, provider);
  return (
    <Notice
      isError
      title={title}
      message={message}
      action={onRetry && { label: "Try again", onPress: onRetry }}
    />
  );
}
