import type { GeoCoordinates } from "@fondly/api-contract";

import { SAMPLE_TOWN } from "./sample-town";
import { getHousePosition } from "./town-plan";

/** Returns a house of the sample town, with its address as the server writes it. */
export function createSampleAddress(
  houseNumber: number,
  streetName: string,
): GeoCoordinates & { address: string } {
  return {
    address: `${houseNumber} ${streetName}, ${SAMPLE_TOWN.name}, ${SAMPLE_TOWN.postcode}`,
    ...getHousePosition(SAMPLE_TOWN, streetName, houseNumber),
  };
}
