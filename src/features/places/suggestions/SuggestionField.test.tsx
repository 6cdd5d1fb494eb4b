import { signInTestDevices } from "@test/factories/account";
import { ELM_AVENUE, MAPLE_STREET } from "@test/factories/addresses";
import { addDateEntry, addPlace, addProfile } from "@test/factories/journal";
import { FIXED_SUGGESTIONS } from "@test/fakes/geo";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  runExternalEvent,
  type TestDevice,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { selectRecords } from "@/db/records";
import { readSetting } from "@/db/settings";
import { HOME_ADDRESS_SETTING } from "@/domain/address";
import { NetworkError } from "@/services/api-errors";
import { LocatorError } from "@/services/locator";

const DEBOUNCE_DELAY_MS = 250;

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function resolveAfter(delayMs: number, value: unknown) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

async function typeAddress(text: string) {
  await fillField("Your address", text);
  await advanceTime(DEBOUNCE_DELAY_MS);
}

async function saveAddress() {
  await pressButton("Save address");
  return readSetting(device.database, HOME_ADDRESS_SETTING);
}

describe("an account's address field", () => {
  beforeEach(async () => {
    await signInTestDevices(device);
    await renderApp(device, "/settings/home-address");
  });

  it("sends one request for a burst of typing, and none below three characters", async () => {
    await typeAddress("21 ");
    for (const text of ["210", "210 w", "210 wa"]) await fillField("Your address", text);
    expect(screen.getByText("Searching…")).toBeOnTheScreen();
    await advanceTime(DEBOUNCE_DELAY_MS);

    expect(device.services.geo.suggestAddresses.mock.calls.map(([text]) => text)).toEqual(["210 wa"]);
    expect(screen.getByText(/OpenStreetMap contributors, GeoNames/)).toBeOnTheScreen();
  });

  it("drops a reply that arrives after a newer one", async () => {
    device.services.geo.suggestAddresses.mockImplementationOnce(() => resolveAfter(2000, FIXED_SUGGESTIONS));

    await typeAddress("210 wal");
    await typeAddress("riviera");
    await advanceTime(2000);

    expect(screen.getByText("Riviera Wine Bar")).toBeOnTheScreen();
    expect(screen.queryByText("210 Walnut Street")).toBeNull();
  });

  it("saves text that matches nothing", async () => {
    await typeAddress("Above the bakery ");

    expect(screen.getByText(/^No matches/)).toBeOnTheScreen();
    expect(await saveAddress()).toEqual({ address: "Above the bakery", lat: null, lng: null });
  });

  it("drops the coordinates when a chosen address is edited", async () => {
    await typeAddress("210 wal");
    await pressButton(/^210 Walnut Street,/);

    await typeAddress("21 Walnut Street");

    expect(await saveAddress()).toEqual({ address: "21 Walnut Street", lat: null, lng: null });
  });

  it("suggests towns when the server fails, and can try it again", async () => {
    device.services.geo.suggestAddresses.mockRejectedValueOnce(new NetworkError());

    await typeAddress("riviera");
    expect(screen.getByText("Riviera Beach")).toBeOnTheScreen();
    await pressButton("Try again");

    expect(screen.getByText("Riviera Wine Bar")).toBeOnTheScreen();
  });

  it("suggests towns offline, without a request", async () => {
    await runExternalEvent(() => device.services.isOnline.setValue(false));

    await typeAddress("riviera");

    expect(screen.getByText("Riviera Beach")).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(device.services.geo.suggestAddresses).not.toHaveBeenCalled();
  });
});

describe("the device's lookups", () => {
  beforeEach(() => renderApp(device, "/settings/home-address"));

  it("geocodes on a tap, keeps the typed text and shows what was found", async () => {
    await typeAddress("Flat 2, 48 Elm");
    expect(device.services.locator.findAddress).not.toHaveBeenCalled();

    await pressButton(/^Find “Flat 2, 48 Elm”/);

    expect(screen.getByText(`Found at ${ELM_AVENUE.address}`)).toBeOnTheScreen();
    expect(await saveAddress()).toEqual({ ...ELM_AVENUE, address: "Flat 2, 48 Elm" });
  });

  it("fills in the current location", async () => {
    await pressButton("Use current location");

    expect(await saveAddress()).toEqual(MAPLE_STREET);
  });

  it("does not overwrite text that was typed during a lookup", async () => {
    device.services.locator.findCurrentAddress.mockImplementation(() => resolveAfter(2000, MAPLE_STREET));
    await pressButton("Use current location");

    await typeAddress("9 Quay");
    await advanceTime(2000);

    expect(screen.getByLabelText("Your address")).toHaveDisplayValue("9 Quay");
  });

  it("offers the system settings when permission is denied", async () => {
    device.services.locator.findCurrentAddress.mockRejectedValue(new LocatorError("permission-denied"));

    await pressButton("Use current location");
    await pressButton("Open Settings");

    expect(device.services.device.openSystemSettings).toHaveBeenCalled();
  });

  it.each([
    [new LocatorError("not-found"), /couldn't find that/],
    [new Error("The network is unavailable"), /Check your connection/],
  ])("explains %s", async (error, expectedMessage) => {
    device.services.locator.findAddress.mockRejectedValue(error);
    await typeAddress("48 Elm");

    await pressButton(/^Find “48 Elm”/);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});

describe("a date's place field", () => {
  const CINEMA = { name: "Riverside Cinema", address: "45 Riverside Drive", lat: 41.2516, lng: -77.75263 };

  beforeEach(async () => {
    const { database } = device;
    const placeId = await addPlace(database, CINEMA);
    const profileId = await addProfile(database, { name: "Theo" });
    await addDateEntry(database, profileId, { placeId });
    await addDateEntry(database, await addProfile(database, { name: "Noor" }), { placeId, startAt: 0 });
    await signInTestDevices(device);
    await renderApp(device, `/dates/new?profileId=${profileId}&status=planned`);
  });

  it("offers a past place before typing, and reuses its record", async () => {
    await fillField("Place", "");

    await pressButton("Riverside Cinema, Twice, with Theo and Noor");
    expect(screen.getByText(CINEMA.address)).toBeOnTheScreen();
    await pressButton("Save date");

    expect(await selectRecords(device.database, "places", "")).toMatchObject([CINEMA]);
  });

  it("lists past places, then the server's results, then the device's lookups", async () => {
    await fillField("Place", "Riv");
    await advanceTime(DEBOUNCE_DELAY_MS);

    expect(
      screen
        .getAllByRole("button", { name: /Riv/ })
        .map(({ props }) => props.accessibilityLabel.split(",")[0]),
    ).toEqual(["Riverside Cinema", "Riviera Wine Bar", "Find “Riv”", "Use current location"]);
  });

  it("lists at most two towns", async () => {
    await runExternalEvent(() => device.services.isOnline.setValue(false));

    await fillField("Place", "springfield");

    expect(screen.getAllByRole("button", { name: /United States$/ })).toHaveLength(2);
  });

  it("adds the current location to a typed name, and shows it on the map", async () => {
    await fillField("Place", "Her place");

    await pressButton(/^Use current location/);
    await pressButton("Show map");
    await pressButton("Open in Maps");

    expect(device.services.maps.openPlace).toHaveBeenCalledWith({ name: "Her place", ...MAPLE_STREET });
  });
});
