import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { type ProfileOverview, readProfileOverview } from "@/db/profile-overview";
import type { DatePerson } from "@/domain/date-entry";

/** Returns null while loading, and for someone who has no profile yet. */
export function usePersonOverview(person: DatePerson | null): ProfileOverview | null {
  const profileId = person?.id;
  const { data } = useDatabaseQuery(["personOverview", profileId], async (reader) =>
    profileId ? readProfileOverview(reader, profileId) : null,
  );
  return data ?? null;
}
