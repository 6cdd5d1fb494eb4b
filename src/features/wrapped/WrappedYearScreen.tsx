import { router, Stack, useLocalSearchParams } from "expo-router";
import { type ComponentProps, type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryFallback } from "@/components/QueryContent";
import { Reveal } from "@/components/Reveal";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { readStory, type StoryFailure } from "@/db/wrapped";
import { ColorSchemeContext } from "@/theme/theme-context";

import { StoryPlayer } from "./StoryPlayer";
import { useCurrentYear, useFreezeQuery } from "./wrapped-queries";

// A swipe to the right turns a page, so it must not also pop the screen.
const SCREEN_OPTIONS = { gestureEnabled: false };

const FAILURE_TEXTS: Record<StoryFailure, ComponentProps<typeof EmptyState>> = {
  notFound: {
    icon: "calendar-clear-outline",
    title: "Nothing to unwrap",
    message: "Your journal has no dates or flags in that year.",
  },
  newerVersion: {
    icon: "arrow-up-circle-outline",
    title: "Update Fondly to see this year",
    message: "A newer version of Fondly saved it. It's safe, and opens here once you update.",
  },
  corrupt: {
    icon: "alert-circle-outline",
    title: "This year can't be shown",
    message: "Its saved copy couldn't be read. Your dates and flags are untouched.",
  },
};

export function WrappedYearScreen(): ReactNode {
  const { year: yearParameter } = useLocalSearchParams<{ year: string }>();
  // Fixed at mount: "This year so far" must not freeze because it was open at midnight on 31 December.
  const [currentYear] = useState(useCurrentYear());
  const year = yearParameter === "current" ? currentYear : Number(yearParameter);

  const freezeQuery = useFreezeQuery(year, currentYear);
  const storyQuery = useDatabaseQuery(
    ["wrapped-story", year, currentYear],
    (reader) => readStory(reader, year, currentYear),
    { enabled: freezeQuery.isSuccess },
  );
  const result = freezeQuery.isSuccess ? storyQuery.data : undefined;

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {result?.status === "ready" ? (
        <StoryPlayer story={result.story} />
      ) : (
        <ColorSchemeContext value="dark">
          <ScreenContainer header={<ScreenHeader navigation="close" overline="Fondly" title="Wrapped" />}>
            {result ? (
              <EmptyState {...FAILURE_TEXTS[result.status]}>
                <Button
                  variant="secondary"
                  label="See your years"
                  onPress={() => router.dismissTo("/settings/wrapped")}
                />
              </EmptyState>
            ) : (
              <QueryFallback query={freezeQuery.isSuccess ? storyQuery : freezeQuery} />
            )}
            {freezeQuery.isPending && (
              <Reveal delayMs={400}>
                <AppText color="textSecondary" align="center">
                  Gathering your year…
                </AppText>
              </Reveal>
            )}
          </ScreenContainer>
        </ColorSchemeContext>
      )}
    </>
  );
}
