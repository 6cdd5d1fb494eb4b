import { router } from "expo-router";
import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionHeader } from "@/components/SectionHeader";
import type { PastYear } from "@/db/wrapped";
import { formatDay } from "@/domain/date-format";
import { getDeviceDay } from "@/domain/local-time";
import { useToday } from "@/services/use-today";
import { SPHERE_GRADIENTS, STORY_THEMES } from "@/theme/wrapped-colors";

import { useCurrentYear, usePastYearsQuery } from "./wrapped-queries";
import { YearCard, type YearCardStyle } from "./YearCard";

const CARD_STYLES = {
  inProgress: { theme: STORY_THEMES.totals, icon: "play", iconColors: SPHERE_GRADIENTS.rose },
  unsaved: { theme: STORY_THEMES.people, icon: "gift", iconColors: SPHERE_GRADIENTS.violet },
  saved: { theme: STORY_THEMES.opening, icon: "play", iconColors: SPHERE_GRADIENTS.gold },
} satisfies Record<string, YearCardStyle>;

export function WrappedMenuScreen(): ReactNode {
  const currentYear = useCurrentYear();
  const pastYearsQuery = usePastYearsQuery();
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Your years in dates" title="Wrapped" />}
    >
      <YearCard
        {...CARD_STYLES.inProgress}
        year={currentYear}
        label="This year so far"
        overline="This year so far"
        message="Fresh each time you open it."
        onPress={() => router.push("/wrapped/current")}
      />
      <SectionHeader title="Past years" />
      <QueryContent query={pastYearsQuery}>
        {(pastYears) =>
          pastYears.length === 0 ? (
            <Notice
              icon="gift-outline"
              title="No past years yet"
              message={`Your dates from ${currentYear} will be ready to unwrap on January 1.`}
            />
          ) : (
            pastYears.map((pastYear) => <PastYearCard key={pastYear.year} {...pastYear} />)
          )
        }
      </QueryContent>
    </ScreenContainer>
  );
}

function PastYearCard({ year, savedAt }: PastYear): ReactNode {
  const today = useToday();
  const overline =
    savedAt === null ? "Ready to unwrap" : `Saved ${formatDay(getDeviceDay(savedAt), today, "short")}`;
  return (
    <YearCard
      {...CARD_STYLES[savedAt === null ? "unsaved" : "saved"]}
      year={year}
      label={`${year}, ${overline}`}
      overline={overline}
      message={
        savedAt === null ? "Opening saves it for good, so add any missing dates first." : "Yours to replay."
      }
      onPress={() => router.push(`/wrapped/${year}`)}
    />
  );
}
