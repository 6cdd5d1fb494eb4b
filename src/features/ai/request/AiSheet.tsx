import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useId } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryFallback } from "@/components/QueryContent";
import { Sheet } from "@/components/Sheet";
import { updateAiConnection } from "@/db/ai-connection";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { AI_PROVIDERS, type AiConnection } from "@/domain/ai/settings";
import type { AiTask } from "@/domain/ai/tasks";
import { useServices } from "@/services/services-context";

import { useAiConnectionQuery } from "../ai-queries";
import { describeAiError, NO_KEY_DESCRIPTION } from "../error-descriptions";
import { ConsentContent } from "./ConsentContent";
import { PendingRequest } from "./PendingRequest";
import { SentContent } from "./SentContent";
import { useAbortSignal } from "./use-abort-signal";

interface AiSheetProps<Reply> {
  title: string;
  pendingMessage: string;
  /** Runs once, so that the task which the consent shows is the one that is sent. Null while input is missing. */
  prepareTask: (() => Promise<AiTask<Reply>>) | null;
  /** Shown while `prepareTask` is null. */
  inputPrompt?: ReactNode;
  onReply?(reply: Reply): void;
  renderReply(reply: Reply): ReactNode;
  onClose(): void;
}

/** Runs one AI task: the key check, the consent, the request and its result. Unmounting cancels the request. */
export function AiSheet<Reply>({
  title,
  pendingMessage,
  prepareTask,
  inputPrompt,
  onReply,
  renderReply,
  onClose,
}: AiSheetProps<Reply>): ReactNode {
  const { aiClient } = useServices();
  const { createSignal } = useAbortSignal();
  const connectionQuery = useAiConnectionQuery();
  const connection = connectionQuery.data;
  const taskQuery = useQuery({
    queryKey: ["ai-task", useId()],
    queryFn: connection && prepareTask ? prepareTask : skipToken,
    gcTime: 0,
  });
  const task = taskQuery.data;
  const consent = useDatabaseMutation(updateAiConnection);
  // A mutation, because a query could be refetched and billed again.
  const request = useMutation({
    mutationFn: (input: { connection: AiConnection; task: AiTask<Reply> }) =>
      aiClient.runTask(input.connection, input.task, createSignal()),
    gcTime: 0,
  });

  const hasConsent = !!task && !!connection?.consentedFeatures.includes(task.feature);
  function sendRequest(): void {
    if (connection && hasConsent)
      request.mutate({ connection, task }, { onSuccess: (reply) => onReply?.(reply) });
  }
  const shouldSend = hasConsent && request.isIdle && !connectionQuery.isFetching;
  const sendFirstRequest = useEffectEvent(sendRequest);
  useEffect(() => {
    if (shouldSend) sendFirstRequest();
  }, [shouldSend]);

  function getStep(): { content: ReactNode; footer?: ReactNode } {
    const settingsButton = <Button label="Go to Settings" onPress={() => router.push("/settings/ai")} />;
    if (connection === undefined) return { content: <QueryFallback query={connectionQuery} /> };
    if (connection === null)
      return { content: <EmptyState {...NO_KEY_DESCRIPTION} />, footer: settingsButton };
    if (!task) return { content: prepareTask ? <QueryFallback query={taskQuery} /> : inputPrompt };

    const providerName = AI_PROVIDERS[connection.provider].name;
    if (!hasConsent) {
      const consentedFeatures = [...connection.consentedFeatures, task.feature];
      return {
        content: <ConsentContent task={task} providerName={providerName} />,
        footer: (
          <>
            <Button label={`Send to ${providerName}`} onPress={() => consent.mutate({ consentedFeatures })} />
            <Button variant="plain" label="Not now" onPress={onClose} />
          </>
        ),
      };
    }
    if (request.isError) {
      const description = describeAiError(request.error, connection.provider);
      return {
        content: <EmptyState {...description} />,
        footer: description.requiresSettings ? (
          settingsButton
        ) : (
          <Button label="Try again" onPress={sendRequest} />
        ),
      };
    }
    if (!request.isSuccess) {
      return {
        content: <PendingRequest message={pendingMessage} providerName={providerName} />,
        footer: <Button variant="secondary" label="Cancel" onPress={onClose} />,
      };
    }
    return {
      content: (
        <>
          {renderReply(request.data)}
          <SentContent task={task} providerName={providerName} />
        </>
      ),
      footer: <Button variant="secondary" icon="refresh" label="Ask again" onPress={sendRequest} />,
    };
  }

  const { content, footer } = getStep();
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {content}
    </Sheet>
  );
}
