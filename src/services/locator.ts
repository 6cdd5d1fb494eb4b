import type { GeoCoordinates } from "@fondly/api-contract";

export interface LocatedAddress extends GeoCoordinates {
  /** The address at the coordinates, or the coordinates as text when the device cannot name it. */
  address: string;
}

export type LocatorErrorReason = "permission-denied" | "location-disabled" | "not-found";

export class LocatorError extends Error {
  override readonly name = "LocatorError";

  constructor(readonly reason: LocatorErrorReason) {
    super(`The location lookup failed with reason "${reason}"`);
  }
}

/**
 * The device's geocoder and positioning. A call can prompt for permission and sends data to Apple or Google, so it
 * must follow a tap. It rejects with a `LocatorError`, or with the platform's own error for any other failure.
 */
export interface Locator {
  findAddress(text: string): Promise<LocatedAddress>;
  findCurrentAddress(): Promise<LocatedAddress>;
}
