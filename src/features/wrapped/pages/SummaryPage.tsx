import type { ReactNode } from "react";

import { Reveal } from "@/components/Reveal";
import { Confetti } from "@/features/badges/Confetti";

import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { SummaryTiles } from "./SummaryTiles";

export function SummaryPage({ story }: PageProps): ReactNode {
  const texts =
    story.state === "inProgress"
      ? { title: `That's ${story.year},\nso far.`, message: "The rest is yours to write." }
      : { title: `That was\nyour ${story.year}.`, message: "Here's to what comes next." };
  return (
    <StoryPage
      headline={
        <>
          <Headline {...texts} />
          <Confetti />
        </>
      }
    >
      <Reveal delayMs={300}>
        <SummaryTiles payload={story} />
      </Reveal>
    </StoryPage>
  );
}
