import { format } from "date-fns/format";

import type { Database } from "@/db/database";
import { normalizeSearchText } from "@/domain/search";
import { importMedia } from "@/features/media/import/import-media";
import type { Services } from "@/services/services";

import { DEMO_PEOPLE, type DemoDate } from "./demo-people";
import { getDemoTime } from "./demo-time";
import { pickSample, SAMPLE_PATHS } from "./sample-media";

/** Returns the EXIF tags of a photo taken an hour into `date`. */
function createExif(now: number, { day, hour }: Pick<DemoDate, "day" | "hour">): Record<string, string> {
  return { DateTimeOriginal: format(getDemoTime(now, day, hour + 1).timestamp, "yyyy:MM:dd HH:mm:ss") };
}

/** Imports each person's portraits as photos from their most recent dates. */
export async function addDemoMedia(
  services: Services,
  database: Database,
  profileIdsByName: ReadonlyMap<string, string>,
): Promise<void> {
  async function importPortraits([name, profileId]: [string, string]): Promise<void> {
    const dates = DEMO_PEOPLE.find(({ profile }) => profile.name === name)?.dates ?? [];
    const recentDates = dates.filter(({ status = "done" }) => status === "done").toReversed();
    const paths = SAMPLE_PATHS.filter((path) => path.startsWith(`portraits/${normalizeSearchText(name)}-`));
    const pickedItems = await Promise.all(
      paths.map(async (path, index) => ({
        ...(await pickSample(services.fileStore, path)),
        exif: createExif(services.clock.now(), recentDates[index] ?? { day: -2, hour: 12 }),
      })),
    );
    const { failures } = await importMedia(database, services, { profileId, pickedItems });
    if (failures.length > 0) throw new Error(`Portraits failed to import: ${JSON.stringify(failures)}`);
  }

  await Promise.all([...profileIdsByName].map(importPortraits));
}
