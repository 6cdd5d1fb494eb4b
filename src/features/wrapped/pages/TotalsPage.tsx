import type { ReactNode } from "react";
import { View } from "react-native";

import { Reveal } from "@/components/Reveal";
import { formatCount } from "@/domain/text-format";
import { describeBusiestMonth } from "@/domain/wrapped-story";

import { useStoryLayout } from "../story/story-layout";
import { type PageProps, StoryPage } from "../story/StoryPage";
import { CountingText, StoryText } from "../story/StoryText";
import { MonthChart } from "./MonthChart";

function formatSuffix(dateCount: number, personCount: number): string {
  if (dateCount === 1) return "date, and it counts.";
  return personCount === 1
    ? "dates, all with one person."
    : `dates, with ${formatCount(personCount, "person", "people")}.`;
}

export function TotalsPage({ story }: PageProps): ReactNode {
  const { scale, columnWidth, isWide } = useStoryLayout();
  const { dateCount, personCount, dateCountsByMonth } = story;
  const prefix = story.state === "inProgress" ? "So far, you've been on" : "You went on";
  const suffix = formatSuffix(dateCount, personCount);
  const headline = (
    <>
      <View accessible role="heading" aria-label={`${prefix} ${dateCount} ${suffix}`}>
        <Reveal>
          <StoryText size={30}>{prefix}</StoryText>
        </Reveal>
        <Reveal delayMs={140}>
          <CountingText size={dateCount < 1000 ? 148 : 120} value={dateCount} />
        </Reveal>
        <Reveal delayMs={280}>
          <StoryText size={30}>{suffix}</StoryText>
        </Reveal>
      </View>
      <Reveal delayMs={420} style={{ marginTop: 10 * scale }}>
        <StoryText size={17} weight="regular">
          {describeBusiestMonth(dateCountsByMonth)}
        </StoryText>
      </Reveal>
    </>
  );
  return (
    <StoryPage headline={headline}>
      <MonthChart
        dateCountsByMonth={dateCountsByMonth}
        width={columnWidth}
        height={(isWide ? 360 : 280) * scale}
      />
    </StoryPage>
  );
}
