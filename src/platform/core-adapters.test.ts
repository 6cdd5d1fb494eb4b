import NetInfo from "@react-native-community/netinfo";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { setItemAsync } from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";

import { observeConnectivity } from "./connectivity";
import { device } from "./device";
import { secureStore } from "./secure-store";
import { openSqlConnection } from "./sql-connection";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK: "afterFirstUnlock", setItemAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

describe("connectivity", () => {
  it("turns off the request that NetInfo sends to Google", () => {
    observeConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])("reports isConnected %s as %s", (isConnected, expectedValue) => {
    const { isOnline } = observeConnectivity();

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(isOnline.getValue()).toBe(expectedValue);
  });

  it.each([
    [{ isConnectionExpensive: false }, false],
    [{ isConnectionExpensive: true }, true],
    [null, true],
  ])("reports details %j as isMetered %s", (details, expectedValue) => {
    const { isMetered } = observeConnectivity();

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, details });

    expect(isMetered.getValue()).toBe(expectedValue);
  });
});

describe("device", () => {
  it.each([
    [Weekday.SUNDAY, false, "us", { firstWeekday: 0, uses24HourClock: false, usesMiles: true }],
    [Weekday.MONDAY, true, "uk", { firstWeekday: 1, uses24HourClock: true, usesMiles: true }],
    [Weekday.SATURDAY, true, "metric", { firstWeekday: 6, uses24HourClock: true, usesMiles: false }],
    [null, null, null, { firstWeekday: 1, uses24HourClock: false, usesMiles: false }],
  ])(
    "converts weekday %s, 24-hour clock %s and system %s",
    (firstWeekday, uses24hourClock, measurementSystem, expectedFormats) => {
      getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock }]);
      getLocales.mockReturnValue([{ measurementSystem }]);

      expect(device.getRegionalFormats()).toEqual(expectedFormats);
    },
  );
});

describe("secure store", () => {
  it("writes with a keychain class that moves to a restored iPhone", async () => {
    await secureStore.writeSecret("name", "value");

    expect(setItemAsync).toHaveBeenCalledWith("name", "value", { keychainAccessible: "afterFirstUnlock" });
  });
});

describe("SQL connection", () => {
  async function openConnection(executeAsync) {
    const statement = { executeAsync, finalizeAsync: jest.fn() };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
    return { connection: await openSqlConnection(), statement };
  }

  it("sums the changed rows of each parameter list", async () => {
    const { connection } = await openConnection(async () => ({ changes: 2 }));

    expect(await connection.runStatement("DELETE FROM flags WHERE kind = ?", ["red"], ["green"])).toBe(4);
  });

  it("finalizes a statement that failed", async () => {
    const { connection, statement } = await openConnection(() => Promise.reject(new Error("disk is full")));

    await expect(connection.runStatement("DELETE FROM flags", [])).rejects.toThrow("disk is full");

    expect(statement.finalizeAsync).toHaveBeenCalled();
  });
});
