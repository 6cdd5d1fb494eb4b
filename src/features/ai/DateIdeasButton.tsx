import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { readNotesSummary } from "@/db/date-ideas";
import { useDatabase } from "@/db/hooks/database-context";
import { createDateIdeasTask } from "@/domain/ai/tasks";

import { useIsAiEnabled } from "./ai-queries";
import { DateIdeaCard } from "./DateIdeaCard";
import { AiSheet } from "./request/AiSheet";

export function DateIdeasButton({ profileId }: { profileId: string }): ReactNode {
  const database = useDatabase();
  const [isOpen, setIsOpen] = useState(false);
  if (!useIsAiEnabled()) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="sparkles-outline"
        label="Date ideas"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AiSheet
          title="Date ideas"
          pendingMessage="Dreaming something up…"
          prepareTask={async () =>
            createDateIdeasTask(await database.readSnapshot((reader) => readNotesSummary(reader, profileId)))
          }
          renderReply={(ideas) =>
            ideas.map((idea, index) => <DateIdeaCard key={index} idea={idea} profileId={profileId} />)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
