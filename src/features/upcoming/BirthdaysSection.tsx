import { type ReactNode, useState } from "react";

import { ListCard } from "@/components/ListCard";
import { SectionHeader } from "@/components/SectionHeader";
import type { BirthdayOccurrence } from "@/domain/calendar";
import type { LocalDay } from "@/domain/local-time";
import { BirthdayRow } from "@/features/dates/BirthdayRow";

const COLLAPSED_ROW_COUNT = 4;

export function BirthdaysSection({
  birthdays,
  today,
}: {
  birthdays: BirthdayOccurrence[];
  today: LocalDay;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (birthdays.length === 0) return null;

  const toggleAction = {
    label: isExpanded ? "Show fewer" : `Show all ${birthdays.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title="Birthdays"
        action={birthdays.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <ListCard>
        {birthdays.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((birthday) => (
          <BirthdayRow key={birthday.person.id} birthday={birthday} today={today} />
        ))}
      </ListCard>
    </>
  );
}
