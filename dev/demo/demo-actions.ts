import { listCriteria } from "@/db/criteria";
import type { Transaction } from "@/db/database";
import { openDatabase } from "@/db/open-database";
import { createProfile } from "@/db/profiles";
import { saveScore } from "@/db/ratings";
import { insertRecord } from "@/db/records";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { getDeviceDay } from "@/domain/local-time";
import { getZodiacSign } from "@/domain/zodiac";
import type { Services } from "@/services/services";

import { addPreviewAction } from "../controls/control-panel";
import { addDemoAddresses } from "./demo-addresses";
import { addDemoDates } from "./demo-dates";
import { addDemoMedia } from "./demo-media";
import { DEMO_PEOPLE, type DemoPerson } from "./demo-people";
import { addDemoReminders } from "./demo-reminders";
import { getDemoTime } from "./demo-time";
import { loadWrappedEdgeCases } from "./demo-wrapped";

async function addDemoPerson(
  transaction: Transaction,
  { profile, scores, flags, dates }: DemoPerson,
): Promise<string> {
  const { now } = transaction;
  const { birthMonth: month, birthDay: day } = profile;
  const profileId = await createProfile(transaction, {
    zodiac: month && day ? getZodiacSign({ month, day }) : null,
    statedAgeDay: profile.statedAge ? getDeviceDay(now) : null,
    createdAt: getDemoTime(now, (dates[0]?.day ?? 0) - 2, 12).timestamp,
    ...profile,
  });

  for (const [index, criterion] of (await listCriteria(transaction)).entries()) {
    await saveScore(transaction, { profileId, criterionId: criterion.id, score: scores[index] ?? null });
  }
  for (const flag of flags) {
    const { timestamp, utcOffsetMinutes } = getDemoTime(now, flag.day, 22);
    await insertRecord(transaction, "flags", {
      profileId,
      kind: flag.kind,
      text: flag.text,
      notedAt: timestamp,
      utcOffsetMinutes,
    });
  }
  return profileId;
}

async function loadDemoJournal(services: Services): Promise<void> {
  const database = await openDatabase(services);
  const profileIdsByName = new Map<string, string>();
  await database.runTransaction(async (transaction) => {
    const dates = [];
    for (const person of DEMO_PEOPLE) {
      const profileId = await addDemoPerson(transaction, person);
      profileIdsByName.set(person.profile.name, profileId);
      dates.push(...person.dates.map((date) => ({ ...date, profileId })));
    }
    await addDemoDates(
      transaction,
      dates.sort((first, second) => first.day - second.day),
    );
    await addDemoReminders(transaction, profileIdsByName);
    await addDemoAddresses(transaction, profileIdsByName);
  });
  await addDemoMedia(services, database, profileIdsByName);
  await skipOnboarding(services);
}

async function skipOnboarding(services: Services): Promise<void> {
  const database = await openDatabase(services);
  await database.runTransaction((transaction) => writeSetting(transaction, IS_ONBOARDED_SETTING, true));
}

export function registerDemoActions(services: Services): void {
  addPreviewAction("Load demo journal", () => loadDemoJournal(services));
  addPreviewAction("Load Wrapped edge cases", () => loadWrappedEdgeCases(services));
  addPreviewAction("Skip onboarding", () => skipOnboarding(services));
}
