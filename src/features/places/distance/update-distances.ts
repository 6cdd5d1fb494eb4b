import type { GeoCoordinates } from "@fondly/api-contract";

import { readAccount } from "@/db/account";
import type { Database, Transaction } from "@/db/database";
import {
  deleteOutdatedDistances,
  type Destination,
  listDestinationsWithoutDistance,
  listDestinationsWithoutRoute,
  type ProfileDistance,
  readHomeCoordinates,
  saveDistances,
} from "@/db/distances";
import { estimateDistance } from "@/domain/distance";
import type { Services } from "@/services/services";

export interface RouteBatchContext {
  database: Database;
  services: Pick<Services, "geo" | "clock">;
  signal: AbortSignal;
  /** The profiles on screen, which are routed first. */
  listVisibleProfileIds(): string[];
  /** The profiles whose last request failed. They are routed last, so that they cannot block the others. */
  failedProfileIds: Set<string>;
}

const ROUTE_BATCH_SIZE = 10;

/** The part of an update that needs no server: deletes outdated distances, and estimates a guest's missing ones. */
export async function updateLocalDistances(transaction: Transaction): Promise<void> {
  const home = await readHomeCoordinates(transaction);
  await deleteOutdatedDistances(transaction, home);
  if (!home || (await readAccount(transaction)).isSignedIn) return;

  const estimates = (await listDestinationsWithoutDistance(transaction, home)).map((destination) => ({
    ...destination,
    ...estimateDistance(home, destination),
    answeredAt: null,
  }));
  await saveDistances(transaction, home, estimates);
}

async function requestDistance(
  { services, signal, failedProfileIds }: RouteBatchContext,
  home: GeoCoordinates,
  { profileId, ...coordinates }: Destination,
): Promise<ProfileDistance> {
  try {
    const route = await services.geo.findRoute(home, coordinates, signal);
    failedProfileIds.delete(profileId);
    const distance = route ? { ...route, isEstimate: false } : estimateDistance(home, coordinates);
    return { profileId, ...coordinates, ...distance, answeredAt: services.clock.now() };
  } catch (error) {
    failedProfileIds.add(profileId);
    throw error;
  }
}

/**
 * Requests an account's next routes one at a time, and stores them in one transaction. The first failed request ends
 * the batch and rejects. Returns true when the batch was full.
 */
export async function updateRouteBatch(context: RouteBatchContext): Promise<boolean> {
  const { database, services, signal } = context;
  const home = await readHomeCoordinates(database);
  if (!home) return false;

  const destinations = await listDestinationsWithoutRoute(database, home, {
    now: services.clock.now(),
    firstProfileIds: context.listVisibleProfileIds(),
    lastProfileIds: [...context.failedProfileIds],
    maxCount: ROUTE_BATCH_SIZE,
  });
  const distances: ProfileDistance[] = [];
  try {
    for (const destination of destinations) {
      // Checked before each request, because the user can sign out during a batch.
      if (!(await readAccount(database)).isSignedIn || signal.aborted) break;
      distances.push(await requestDistance(context, home, destination));
    }
  } finally {
    if (distances.length > 0)
      await database.runTransaction((transaction) => saveDistances(transaction, home, distances));
  }
  return distances.length === ROUTE_BATCH_SIZE;
}
