import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listMemories, type Memory, readProfileMedia } from "@/db/media";
import type { LocalDay } from "@/domain/local-time";
import type { ProfileMedia } from "@/domain/profile-media";

export function useProfileMediaQuery(profileId: string): UseQueryResult<ProfileMedia | null> {
  return useDatabaseQuery(["profile-media", profileId], (reader) => readProfileMedia(reader, profileId));
}

export function useMemoriesQuery(day: LocalDay): UseQueryResult<Memory[]> {
  return useDatabaseQuery(["day-memories", day], (reader) => listMemories(reader, day, day));
}
