import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { QueryContent } from "@/components/QueryContent";
import { SectionHeader } from "@/components/SectionHeader";
import { useToday } from "@/services/use-today";

import { DateRow } from "./DateRow";
import { NoDatesCard } from "./NoDatesCard";
import { useProfileDatesQuery } from "./use-profile-dates-query";

export function ProfileDatesSection({
  profileId,
  maxRowCount,
}: {
  profileId: string;
  maxRowCount: number;
}): ReactNode {
  const today = useToday();
  const query = useProfileDatesQuery(profileId);
  const dateCount = query.data?.length ?? 0;
  const seeAllAction = {
    label: `See all ${dateCount}`,
    accessibilityLabel: `See all ${dateCount} dates`,
    onPress: () => router.push(`/profiles/${profileId}/dates`),
  };

  return (
    <>
      <SectionHeader title="Dates" action={dateCount > maxRowCount ? seeAllAction : undefined} />
      <QueryContent query={query}>
        {(dates) =>
          dates.length === 0 ? (
            <NoDatesCard profileId={profileId} />
          ) : (
            <ListCard>
              {dates.slice(0, maxRowCount).map((date) => (
                <DateRow key={date.id} date={date} today={today} groupedBy="person" />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </>
  );
}
