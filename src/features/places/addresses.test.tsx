import { signInTestDevices } from "@test/factories/account";
import {
  CHESTNUT_STREET,
  ELM_AVENUE,
  MAPLE_STREET,
  setHomeAddress,
  UNLOCATED_ADDRESS,
} from "@test/factories/addresses";
import { addProfile } from "@test/factories/journal";
import {
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  runExternalEvent,
  type TestDevice,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { updateRecord } from "@/db/records";
import { readSetting } from "@/db/settings";
import { HOME_ADDRESS_SETTING } from "@/domain/address";

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openProfile(address: object) {
  const profileId = await addProfile(device.database, address);
  await renderApp(device, `/profiles/${profileId}`);
  return profileId;
}

function readHomeAddress() {
  return readSetting(device.database, HOME_ADDRESS_SETTING);
}

describe("a profile's distance", () => {
  it.each([
    ["the profile has no address", MAPLE_STREET, {}, "Address"],
    ["the profile's address has no coordinates", MAPLE_STREET, UNLOCATED_ADDRESS, "Address"],
    ["home is not set", HOME_ADDRESS_SETTING.defaultValue, ELM_AVENUE, "Your address"],
    ["home has no coordinates", UNLOCATED_ADDRESS, ELM_AVENUE, "Your address"],
  ])(
    "leads to the field with its suggestions open when %s",
    async (_description, home, address, fieldLabel) => {
      await setHomeAddress(device.database, home);
      await openProfile(address);

      await pressButton("Set address");

      expect(screen.getByLabelText(fieldLabel)).toHaveProp("autoFocus", true);
      expect(screen.getByRole("button", { name: /^(Find “|Use current location)/ })).toBeOnTheScreen();
    },
  );

  it("is in miles on a device that uses them", async () => {
    device.services.device.getRegionalFormats.mockReturnValue({
      firstWeekday: 0,
      uses24HourClock: false,
      usesMiles: true,
    });
    await setHomeAddress(device.database);

    await openProfile(ELM_AVENUE);

    expect(screen.getByText("about 2 mi")).toBeOnTheScreen();
  });

  it("disappears when an account's address changes offline", async () => {
    await signInTestDevices(device);
    await setHomeAddress(device.database);
    const profileId = await openProfile(ELM_AVENUE);
    await screen.findByText("8.4 km drive");

    await runExternalEvent(() => {
      device.services.isOnline.setValue(false);
      return device.database.runTransaction((transaction) =>
        updateRecord(transaction, "profiles", profileId, CHESTNUT_STREET),
      );
    });

    expect(screen.queryByText(/ km/)).toBeNull();
    expect(screen.getByText("distance")).toBeOnTheScreen();
  });
});

describe("a profile's map", () => {
  it("mounts only after a tap on the address", async () => {
    await openProfile(ELM_AVENUE);
    expect(screen.queryByTestId("map")).toBeNull();

    await pressButton(`${ELM_AVENUE.address}, Address`);

    expect(screen.getByTestId("map")).toHaveProp("lat", ELM_AVENUE.lat);
  });

  it.each([
    ["the device cannot draw one", ELM_AVENUE, { MapView: null }],
    ["the address has no coordinates", UNLOCATED_ADDRESS, {}],
  ])("is left to the maps app when %s", async (_description, address, mapsOverrides) => {
    Object.assign(device.services.maps, mapsOverrides);
    await openProfile(address);

    await pressButton(`${address.address}, Address`);
    await pressButton("Open in Maps");

    expect(screen.queryByTestId("map")).toBeNull();
    expect(device.services.maps.openPlace).toHaveBeenCalledWith({ name: address.address, ...address });
  });
});

describe("the home address", () => {
  it("can be removed in Settings", async () => {
    await setHomeAddress(device.database);
    await renderApp(device, "/settings");

    await pressButton(`Home address, ${MAPLE_STREET.address}`);
    await fillField("Your address", "");
    await pressButton("Remove address");

    expect(screen.getByText("See how far each drive is")).toBeOnTheScreen();
    expect(await readHomeAddress()).toEqual(HOME_ADDRESS_SETTING.defaultValue);
  });

  it("refuses more than 300 characters", async () => {
    await renderApp(device, "/settings/home-address");

    await fillField("Your address", "a".repeat(301));
    await pressButton("Save address");

    expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 300 characters.");
  });

  it("is kept when it arrives by sync during an onboarding step that is then skipped", async () => {
    device = await createTestDevice({ isOnboarded: false });
    await renderApp(device, "/onboarding/home-address");
    await runExternalEvent(() => setHomeAddress(device.database));

    await pressButton("Skip for now");

    expect(screen.getByText("No profiles yet")).toBeOnTheScreen();
    expect(await readHomeAddress()).toEqual(MAPLE_STREET);
  });
});
