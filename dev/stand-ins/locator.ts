import { normalizeAddressText } from "@fondly/api-contract";

import { type Locator, LocatorError } from "@/services/locator";
import type { Observable } from "@/services/observable";

import { addPreviewOption } from "../controls/control-panel";
import { createSampleAddress } from "../geo/sample-address";
import { SAMPLE_TOWN } from "../geo/sample-town";

/** A device in the sample town, whose geocoder knows that town's streets by their first word. */
export function createSampleTownLocator(isOnline: Observable<boolean>): Locator {
  const access = addPreviewOption("Location", ["allowed", "denied", "turned off"]);
  return {
    async findAddress(text) {
      if (!isOnline.getValue()) throw new Error('The preview control "Network" is "offline"');
      const words = normalizeAddressText(text).split(" ");
      const street = SAMPLE_TOWN.streets.find(({ name }) =>
        words.some((word) => normalizeAddressText(name).startsWith(`${word} `)),
      );
      if (!street) throw new LocatorError("not-found");
      const houseNumber = Number(words.findLast((word) => /^\d{1,3}$/.test(word)) ?? 1);
      return createSampleAddress(Math.min(houseNumber, street.houseCount), street.name);
    },

    async findCurrentAddress() {
      if (access.getValue() === "denied") throw new LocatorError("permission-denied");
      if (access.getValue() === "turned off") throw new LocatorError("location-disabled");
      return createSampleAddress(14, "Maple Street");
    },
  };
}
