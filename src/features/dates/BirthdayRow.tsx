import { router } from "expo-router";
import type { ReactNode } from "react";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Avatar } from "@/components/Portrait";
import type { BirthdayOccurrence } from "@/domain/calendar";
import { formatRelativeDay } from "@/domain/date-format";
import type { LocalDay } from "@/domain/local-time";
import { joinDetails } from "@/domain/text-format";

/** A birthday in a `ListCard`. Opens the profile. */
export function BirthdayRow({
  birthday,
  today,
}: {
  birthday: BirthdayOccurrence;
  today: LocalDay;
}): ReactNode {
  const { person, localDay, age } = birthday;
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={`${person.name}'s birthday`}
      subtitle={joinDetails([
        formatRelativeDay(localDay, today, "medium"),
        age !== null && `${localDay < today ? "turned" : "turns"} ${age}`,
      ])}
      trailing={<Icon name="gift" size={18} color="negative" />}
      onPress={() => router.push(`/profiles/${person.id}`)}
    />
  );
}
