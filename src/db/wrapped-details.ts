import type { WrappedPayload } from "@/domain/wrapped-payload";
import type { StoryDetails, StoryPerson } from "@/domain/wrapped-story";

import type { Reader } from "./database";
import { COVER_PATH_SQL } from "./media";

const JOIN_PROFILE_SQL = "JOIN profiles ON profiles.id = profileId AND profiles.deletedAt IS NULL";

export async function readStoryDetails(reader: Reader, payload: WrappedPayload): Promise<StoryDetails> {
  const { topPeople, newFaces, topPlaces, bestDate, latestGreenFlagId } = payload;
  const bestDates = bestDate ? [bestDate] : [];

  const people = await reader.selectRows<StoryPerson>(
    `SELECT id, name, ${COVER_PATH_SQL} AS coverPath FROM profiles
     WHERE deletedAt IS NULL AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...topPeople, ...newFaces, ...bestDates].map(({ profileId }) => profileId))],
  );
  // A place can name a person ("Theo's flat"), so it is shown only while an undeleted date uses it.
  const places = await reader.selectRows<{ id: string; name: string }>(
    `SELECT id, name FROM places
     WHERE id IN (SELECT value FROM json_each(?))
       AND EXISTS (SELECT 1 FROM date_entries WHERE placeId = places.id AND deletedAt IS NULL)`,
    [JSON.stringify([...topPlaces, ...bestDates].map(({ placeId }) => placeId))],
  );
  const [bestDateRow] = await reader.selectRows<{ notes: string }>(
    `SELECT date_entries.notes FROM date_entries ${JOIN_PROFILE_SQL}
     WHERE date_entries.id = ? AND date_entries.deletedAt IS NULL`,
    [bestDate?.dateId ?? null],
  );
  const [greenFlag] = await reader.selectRows<StoryDetails["greenFlag"]>(
    `SELECT text, name AS profileName FROM flags ${JOIN_PROFILE_SQL} WHERE flags.id = ? AND flags.deletedAt IS NULL`,
    [latestGreenFlagId],
  );

  return {
    peopleById: Object.fromEntries(people.map((person) => [person.id, person])),
    placeNamesById: Object.fromEntries(places.map(({ id, name }) => [id, name])),
    bestDateNotes: bestDateRow?.notes ?? "",
    greenFlag: greenFlag ?? null,
  };
}
