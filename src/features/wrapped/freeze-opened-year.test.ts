import { signInTestDevices, syncTestDevices } from "@test/factories/account";
import { logDates } from "@test/factories/done-dates";
import { createFakeServices } from "@test/fakes/services";

import { openDatabase } from "@/db/open-database";
import { readStory } from "@/db/wrapped";
import { listSavedYears } from "@/db/wrapped-years";

import { freezeOpenedYear } from "./freeze-opened-year";

let device;
let syncNow;

beforeEach(async () => {
  const services = createFakeServices();
  device = { services, database: await openDatabase(services) };
  syncNow = jest.fn().mockResolvedValue(true);
  await logDates(device.database, [{ time: "2026-06-10" }, { time: "2027-01-02" }]);
});

function openYear(year, signal) {
  return freezeOpenedYear(device.database, { syncNow }, { year, currentYear: 2027, signal });
}

it.each([
  [2026, 1],
  [2027, 0],
  [1999, 0],
])("a guest who opens %i has %i saved years, and never syncs", async (year, expectedCount) => {
  await openYear(year);

  expect(await listSavedYears(device.database)).toHaveLength(expectedCount);
  expect(syncNow).not.toHaveBeenCalled();
});

describe("with an account", () => {
  let server;

  beforeEach(async () => {
    server = await signInTestDevices(device);
  });

  it("includes the dates that the sync delivers", async () => {
    syncNow.mockImplementation(() => logDates(device.database, [{ time: "2026-07-01" }]).then(() => true));

    await openYear(2026);

    expect((await readStory(device.database, 2026, 2027)).story).toMatchObject({
      state: "saved",
      dateCount: 2,
    });
  });

  it("opens a saved year without waiting for a sync", async () => {
    await openYear(2026);
    await openYear(2026);

    expect(syncNow).toHaveBeenCalledTimes(1);
  });

  it("saves nothing after an incomplete sync", async () => {
    syncNow.mockResolvedValue(false);

    await openYear(2026);

    expect(await listSavedYears(device.database)).toEqual([]);
  });

  it("saves nothing when the screen closes during the sync", async () => {
    await openYear(2026, AbortSignal.abort());

    expect(await listSavedYears(device.database)).toEqual([]);
  });

  it("saves nothing while the session is expired", async () => {
    server.revokeSessions();
    await expect(syncTestDevices(device)).rejects.toThrow();

    await openYear(2026);

    expect(await listSavedYears(device.database)).toEqual([]);
  });
});
