import { signInTestDevices } from "@test/factories/account";
import { CHESTNUT_STREET, ELM_AVENUE, setHomeAddress, UNLOCATED_ADDRESS } from "@test/factories/addresses";
import { addProfile } from "@test/factories/journal";
import { TEST_START_TIME } from "@test/fakes/clock";
import { FIXED_ROUTE } from "@test/fakes/geo";
import { createFakeServices, type FakeServices } from "@test/fakes/services";

import type { Database } from "@/db/database";
import { deleteProfile, purgeProfile } from "@/db/deleted-profiles";
import { findDistance, readHomeCoordinates } from "@/db/distances";
import { openDatabase } from "@/db/open-database";
import { createProfile } from "@/db/profiles";
import { updateRecord } from "@/db/records";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";
import { ApiError, NetworkError } from "@/services/api-errors";
import { createSyncEngine } from "@/sync/sync-engine";

import { startDistanceUpdates } from "./distance-scheduler";

const ROUTED_DISTANCE = { ...FIXED_ROUTE, isEstimate: false };
const ESTIMATED_DISTANCE = { driveKm: expect.closeTo(3.75, 1), driveMinutes: 5, isEstimate: true };

let services: FakeServices;
let database: Database;
let profileId: string;
let stopUpdates = () => {};

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_START_TIME });
  services = createFakeServices();
  database = await openDatabase(services);
  await setHomeAddress(database);
  profileId = await addProfile(database, ELM_AVENUE);
});

afterEach(() => stopUpdates());

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Calling it again is a restart of the app. */
function startUpdates(visibleProfileIds: string[] = []) {
  stopUpdates();
  stopUpdates = startDistanceUpdates(database, services, () => visibleProfileIds);
  return advanceTime();
}

async function readDistance() {
  return findDistance(database, await readHomeCoordinates(database), profileId);
}

function editProfile(changes: object) {
  return database.runTransaction((transaction) => updateRecord(transaction, "profiles", profileId, changes));
}

function addNewerProfiles(profileCount: number) {
  jest.advanceTimersByTime(1000);
  return database.runTransaction(async (transaction) => {
    for (let index = 0; index < profileCount; index++) {
      await createProfile(transaction, { name: "Kai", lat: 41 + index / 3001, lng: -77 });
    }
  });
}

async function countDistances() {
  return (await database.selectRows("SELECT 1 FROM profile_distances")).length;
}

function recordCommits() {
  const commits: string[][] = [];
  database.subscribeToChanges((tables) => commits.push([...tables]));
  return commits;
}

describe("for a guest", () => {
  it("estimates without a request", async () => {
    await startUpdates();

    expect(await readDistance()).toEqual(ESTIMATED_DISTANCE);
    expect(services.geo.findRoute).not.toHaveBeenCalled();
  });

  it("estimates 1,000 profiles in one commit, which changes no synced table", async () => {
    await addNewerProfiles(999);
    const commits = recordCommits();

    await startUpdates();

    expect(await countDistances()).toBe(1000);
    expect(commits).toEqual([["profile_distances"]]);
  });

  it.each([
    ["the profile's", () => editProfile(UNLOCATED_ADDRESS)],
    ["the home", () => setHomeAddress(database, UNLOCATED_ADDRESS)],
  ])("keeps no coordinates once %s address is removed", async (_description, removeAddress) => {
    await startUpdates();

    await removeAddress();
    await advanceTime();

    expect(await countDistances()).toBe(0);
  });

  it("replaces an estimate with a route after sign-in", async () => {
    await startUpdates();

    await signInTestDevices({ services, database });
    await advanceTime();

    expect(await readDistance()).toEqual(ROUTED_DISTANCE);
  });

  it("keeps an estimate when its route request fails after sign-in", async () => {
    services.geo.findRoute.mockRejectedValue(new NetworkError());
    await startUpdates();

    await signInTestDevices({ services, database });
    await advanceTime(MINUTE_MS);

    expect(await readDistance()).toEqual(ESTIMATED_DISTANCE);
  });
});

describe("for an account", () => {
  beforeEach(() => signInTestDevices({ services, database }));

  it("requests a route once, despite other edits and restarts", async () => {
    await startUpdates();

    await editProfile({ notes: "Likes jazz" });
    await advanceTime(365 * DAY_MS);
    await startUpdates();

    expect(services.geo.findRoute).toHaveBeenCalledTimes(1);
  });

  it.each([
    [13, ESTIMATED_DISTANCE],
    [14, ROUTED_DISTANCE],
  ])(
    "repeats a request that had no route only after two weeks (day %d)",
    async (dayCount, expectedDistance) => {
      services.geo.findRoute.mockResolvedValueOnce(null);
      await startUpdates();

      await advanceTime(dayCount * DAY_MS);
      await startUpdates();

      expect(await readDistance()).toEqual(expectedDistance);
    },
  );

  it("requests nothing offline, and resumes on reconnection", async () => {
    services.isOnline.setValue(false);
    await startUpdates();
    expect(services.geo.findRoute).not.toHaveBeenCalled();

    services.isOnline.setValue(true);
    await advanceTime();

    expect(await readDistance()).toEqual(ROUTED_DISTANCE);
  });

  it.each([
    ["the profile's", () => editProfile(CHESTNUT_STREET)],
    ["the home", () => setHomeAddress(database, CHESTNUT_STREET)],
  ])("drops a route that arrives after %s address changed", async (_description, changeAddress) => {
    services.geo.findRoute.mockRejectedValue(new NetworkError()).mockImplementationOnce(async () => {
      await changeAddress();
      return FIXED_ROUTE;
    });

    await startUpdates();

    expect(await readDistance()).toBeNull();
  });

  it("stores the rest of a batch when a profile is purged during it", async () => {
    await addNewerProfiles(2);
    services.geo.findRoute.mockImplementationOnce(async () => {
      await database.runTransaction((transaction) => deleteProfile(transaction, profileId));
      await database.runTransaction((transaction) => purgeProfile(transaction, profileId));
      return FIXED_ROUTE;
    });

    await startUpdates();

    expect(await countDistances()).toBe(2);
  });

  it("stops requesting when the user signs out during a batch", async () => {
    await addNewerProfiles(5);
    services.geo.findRoute.mockImplementationOnce(async () => {
      await createSyncEngine(services, database).endSession();
      return FIXED_ROUTE;
    });

    await startUpdates();
    await advanceTime(MINUTE_MS);

    expect(services.geo.findRoute).toHaveBeenCalledTimes(1);
    expect(await countDistances()).toBe(6);
  });

  it("routes 1,000 profiles at 300 requests a minute, ten to a commit", async () => {
    await addNewerProfiles(999);
    const commits = recordCommits();

    await startUpdates();
    await advanceTime(MINUTE_MS - 1);
    expect(services.geo.findRoute).toHaveBeenCalledTimes(300);
    await advanceTime(10 * MINUTE_MS);

    expect(services.geo.findRoute).toHaveBeenCalledTimes(1000);
    expect(commits).toHaveLength(100);
  });

  it("routes the profile on screen first", async () => {
    await addNewerProfiles(30);

    await startUpdates([profileId]);

    expect(await readDistance()).toEqual(ROUTED_DISTANCE);
  });

  it("doubles the retry delay while the server fails", async () => {
    await addNewerProfiles(30);
    services.geo.findRoute.mockRejectedValue(new ApiError(503, null));

    await startUpdates();
    await advanceTime(5000 + 10_000 + 20_000);

    expect(services.geo.findRoute).toHaveBeenCalledTimes(4);
  });

  it("waits for Retry-After, even when a profile is edited meanwhile", async () => {
    services.geo.findRoute.mockRejectedValueOnce(new ApiError(429, null, MINUTE_MS));
    await startUpdates();

    await editProfile(CHESTNUT_STREET);
    await advanceTime(MINUTE_MS - 1);
    expect(services.geo.findRoute).toHaveBeenCalledTimes(1);
    await advanceTime(1);

    expect(await readDistance()).toEqual(ROUTED_DISTANCE);
  });

  it("routes the other profiles when one request always fails", async () => {
    await addNewerProfiles(3);
    services.geo.findRoute.mockImplementation(async (_home, { lat }) => {
      if (lat === ELM_AVENUE.lat) throw new ApiError(500, null);
      return FIXED_ROUTE;
    });

    await startUpdates([profileId]);
    await advanceTime(5000);

    expect(await countDistances()).toBe(3);
  });
});
