import type { ReactNode } from "react";

import { readNotesSummary } from "@/db/date-ideas";
import { useDatabase } from "@/db/hooks/database-context";
import { createDateIdeasTask } from "@/domain/ai/tasks";

import { DateIdeaCard } from "./DateIdeaCard";
import { AiSheet } from "./request/AiSheet";

export function DateIdeasSheet({ profileId, onClose }: { profileId: string; onClose(): void }): ReactNode {
  const database = useDatabase();
  return (
    <AiSheet
      title="Date ideas"
      pendingMessage="Thinking of ideas…"
      prepareTask={async () =>
        createDateIdeasTask(await database.readSnapshot((reader) => readNotesSummary(reader, profileId)))
      }
      renderReply={(ideas) =>
        ideas.map((idea, index) => <DateIdeaCard key={index} idea={idea} profileId={profileId} />)
      }
      onClose={onClose}
    />
  );
}
