import { signInTestDevices } from "@test/factories/account";
import { addDateEntry, addProfile } from "@test/factories/journal";
import {
  createSyncDevice,
  dropConnection,
  dumpJournal,
  interceptNextRequest,
  interceptRequests,
  renameProfile,
  runBeforeNextResponse,
  skipTime,
  syncDevices,
} from "@test/sync-devices";
import fc from "fast-check";

import { deleteProfile, purgeProfile, restoreProfile } from "@/db/deleted-profiles";
import { findOrCreatePlace } from "@/db/places";
import { deleteRecord, updateRecord } from "@/db/records";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";

const DEVICE_COUNT = 3;
const LIVE_PROFILES = "profiles WHERE deletedAt IS NULL";
const DELETED_PROFILES = "profiles WHERE deletedAt IS NOT NULL";
const LIVE_DATES = "date_entries WHERE deletedAt IS NULL";

/** Returns an action that applies `write` to the row of `source` that `number` selects, if there is one. */
const createRowAction = (source, write) => async (device, number) => {
  const rows = await device.database.selectRows(`SELECT id FROM ${source} ORDER BY createdAt`);
  if (rows.length > 0) await write(device, rows[number % rows.length].id, number);
};

const USER_ACTIONS = {
  addProfile: ({ database }, number) => addProfile(database, { createdAt: number }),
  renameProfile: createRowAction(LIVE_PROFILES, (device, id, number) =>
    renameProfile(device, id, `Name ${number}`),
  ),
  deleteProfile: createRowAction(LIVE_PROFILES, (device, id) => device.runWrite(deleteProfile, id)),
  restoreProfile: createRowAction(DELETED_PROFILES, (device, id) => device.runWrite(restoreProfile, id)),
  purgeProfile: createRowAction(DELETED_PROFILES, (device, id) => device.runWrite(purgeProfile, id)),
  addDate: createRowAction(LIVE_PROFILES, async (device, id, number) => {
    const place = { name: `Place ${number % 2}`, address: "", lat: null, lng: null };
    await addDateEntry(device.database, id, {
      placeId: await device.runWrite(findOrCreatePlace, place),
      createdAt: number,
    });
  }),
  editDate: createRowAction(LIVE_DATES, (device, id, number) =>
    device.runWrite(updateRecord, "date_entries", id, { notes: `Note ${number}` }),
  ),
  deleteDate: createRowAction(LIVE_DATES, (device, id) => device.runWrite(deleteRecord, "date_entries", id)),
};

/** Returns an action that syncs, and runs `interrupt` before the response to its pull or push. */
const createInterruptedSync = (interrupt) => async (device, number) => {
  runBeforeNextResponse(device, number % 3 === 0 ? "/sync/pull" : "/sync/push", () => interrupt(device));
  await device.engine.syncNow();
  interceptRequests(device, "/", (deliver) => deliver());
};

const SYSTEM_EVENTS = {
  sync: ({ engine }) => engine.syncNow(),
  loseRequest(device) {
    interceptNextRequest(device, "/sync/", dropConnection);
    return device.engine.syncNow();
  },
  loseResponse: createInterruptedSync(dropConnection),
  restartDuringSync: createInterruptedSync((device) => device.restartApp()),
  passThirtyDays({ services }) {
    skipTime(30 * DAY_MS);
    for (const session of services.network.server.state.sessions.values()) session.lastUsedAt = Date.now();
    services.network.server.runPurge();
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  name: fc.constantFrom(...Object.keys(USER_ACTIONS), ...Object.keys(SYSTEM_EVENTS), "sync", "sync"),
  number: fc.noBias(fc.nat(1_000_000)),
  delayMs: fc.constantFrom(0, 1, MINUTE_MS),
});
const clockOffsetsArbitrary = fc.array(fc.constantFrom(0, 1, -60 * MINUTE_MS, 60 * MINUTE_MS), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

function listProfileVersions({ profiles, tombstones }) {
  return [...profiles, ...tombstones.filter(({ type }) => type === "profiles")].map((row) => ({
    ...row,
    isDirty: 0,
  }));
}

/** Returns the final journals, and every version of a profile that a user or the server's purge wrote. */
async function runSteps(clockOffsets, steps) {
  jest.clearAllTimers();
  const devices = [];
  for (const clockOffsetMs of clockOffsets) devices.push(await createSyncDevice({ clockOffsetMs }));
  const server = await signInTestDevices(...devices);
  const [account] = server.state.accounts.values();
  for (const [number, name] of ["addProfile", "addProfile", "addDate", "addDate"].entries()) {
    await USER_ACTIONS[name](devices[0], number);
  }
  await syncDevices(...devices);

  const writes = listProfileVersions(await dumpJournal(devices[0]));
  for (const { deviceIndex, name, number, delayMs } of steps) {
    const device = devices[deviceIndex];
    skipTime(delayMs);
    await (USER_ACTIONS[name] ?? SYSTEM_EVENTS[name])(device, number);
    if (name in USER_ACTIONS) writes.push(...listProfileVersions(await dumpJournal(device)));
    for (const {
      record: { ciphertext, ...header },
    } of account.records.values()) {
      if (ciphertext === null && header.type === "profiles") writes.push({ ...header, isDirty: 0 });
    }
  }
  await syncDevices(...devices, ...devices, ...devices);
  return { journals: await Promise.all(devices.map(dumpJournal)), writes };
}

it("converges on the newest write through edits, deletions, skewed clocks, lost responses and restarts", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" });

  await fc.assert(
    fc.asyncProperty(clockOffsetsArbitrary, stepsArbitrary, async (clockOffsets, steps) => {
      const { journals, writes } = await runSteps(clockOffsets, steps);
      const [journal] = journals;
      expect(journals).toEqual(journals.map(() => journal));

      for (const id of new Set(writes.map((write) => write.id))) {
        const versions = writes.filter((write) => write.id === id);
        const newestTime = Math.max(...versions.map(({ updatedAt }) => updatedAt));
        const newestVersions = versions.filter(({ updatedAt }) => updatedAt === newestTime);
        expect(newestVersions).toContainEqual(listProfileVersions(journal).find((row) => row.id === id));
      }
      for (const date of journal.date_entries.filter(({ deletedAt }) => deletedAt === null)) {
        expect(journal.profiles).toContainEqual(
          expect.objectContaining({ id: date.profileId, deletedAt: null }),
        );
        expect(journal.places).toContainEqual(expect.objectContaining({ id: date.placeId, deletedAt: null }));
      }
    }),
    { seed: 20270108, numRuns: 40 },
  );
});
