import { signInTestDevices, syncTestDevices } from "@test/factories/account";
import { CHESTNUT_STREET, ELM_AVENUE, setHomeAddress } from "@test/factories/addresses";
import { addProfile } from "@test/factories/journal";
import { FIXED_ROUTE, FIXED_SUGGESTIONS } from "@test/fakes/geo";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  type TestDevice,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { createGeo } from "@/services/geo";

/** A device whose real `Geo` client sends its requests to the in-memory server. */
async function createConnectedDevice(options = {}) {
  const device = await createTestDevice(options);
  const { services } = device;
  services.geo = createGeo(services.apiClient);
  Object.assign(services.network.server.state, { geoSuggestions: FIXED_SUGGESTIONS, geoRoute: FIXED_ROUTE });
  return device;
}

async function saveNewProfile(addressText: string, suggestionName: RegExp) {
  await pressButton("Add a profile");
  await fillField("Name", "Maya");
  await fillField("Address", addressText);
  await pressButton(suggestionName);
  await pressButton("Save profile");
}

async function reopenProfileOffline(device: TestDevice) {
  device.services.isOnline.setValue(false);
  await renderApp(device);
  await pressButton(/^Maya,/);
}

it("an account sees the driving distance to a suggested address, and keeps it in airplane mode", async () => {
  const device = await createConnectedDevice();
  await signInTestDevices(device);
  await setHomeAddress(device.database);
  await renderApp(device);

  await saveNewProfile("210 wal", /^210 Walnut Street,/);
  expect(await screen.findByText("8.4 km drive")).toBeOnTheScreen();
  await reopenProfileOffline(device);

  expect(screen.getByText("14 min")).toBeOnTheScreen();
  expect(screen.getByText("8.4 km drive")).toBeOnTheScreen();
});

it("a guest sees an estimate to a suggested town with no backend request, and keeps it in airplane mode", async () => {
  const device = await createConnectedDevice({ isOnboarded: false });
  await renderApp(device);
  await pressButton("Continue as guest");
  await fillField("Your address", "cardi");
  await pressButton(/^Cardiff, Wales/);
  await pressButton("Continue");

  await saveNewProfile("newp", /^Newport, Wales/);
  expect(await screen.findByText("about 25 km")).toBeOnTheScreen();
  await reopenProfileOffline(device);

  expect(screen.getByText("about 25 km")).toBeOnTheScreen();
  expect(device.services.network.server.requests).toEqual([]);
  expect(device.services.locator.findAddress).not.toHaveBeenCalled();
});

it("a home address that another device changed updates the distance", async () => {
  const [phone, tablet] = [await createConnectedDevice(), await createConnectedDevice()];
  const server = await signInTestDevices(phone, tablet);
  await setHomeAddress(phone.database);
  const profileUrl = `/profiles/${await addProfile(phone.database, ELM_AVENUE)}`;
  await renderApp(phone, profileUrl);
  await screen.findByText("8.4 km drive");

  server.state.geoRoute = { driveKm: 3.1, driveMinutes: 6 };
  await setHomeAddress(tablet.database, CHESTNUT_STREET);
  await syncTestDevices(tablet);
  await renderApp(phone, profileUrl);
  await advanceTime(1000);

  expect(screen.getByText("3.1 km drive")).toBeOnTheScreen();
});
