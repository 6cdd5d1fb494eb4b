import fc from "fast-check";

import { estimateDistance, formatDistance } from "./distance";

const LONDON = { lat: 51.5085, lng: -0.1257 };

describe("estimateDistance", () => {
  it.each([
    ["across a town", { lat: 51.5535, lng: -0.1257 }, 7, 10],
    ["between cities", { lat: 53.4809, lng: -2.2374 }, 318, 227],
    ["across an ocean as a straight line without a duration", { lat: 40.7143, lng: -74.006 }, 5570, null],
  ])("estimates a trip %s", (_description, destination, expectedKm, expectedMinutes) => {
    const { driveKm, driveMinutes } = estimateDistance(LONDON, destination);

    expect([Math.round(driveKm), driveMinutes]).toEqual([expectedKm, expectedMinutes]);
  });

  it("takes the short way across the antimeridian", () => {
    expect(estimateDistance({ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }).driveKm).toBeLessThan(
      4,
    );
  });

  it("is finite and symmetric for any two positions", () => {
    const coordinates = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(coordinates, coordinates, (from, to) => {
        const { driveKm } = estimateDistance(from, to);
        expect(driveKm).toBeLessThan(20_100);
        expect(driveKm).toBeCloseTo(estimateDistance(to, from).driveKm);
      }),
      { seed: 1 },
    );
  });
});

describe("formatDistance", () => {
  it.each([
    [8.4, 14, false, "14 min", "8.4 km drive"],
    [8.4, 14, true, "14 min", "5.2 mi drive"],
    [0.3, 0, false, "1 min", "0.3 km drive"],
    [9.97, 60, false, "60 min", "10 km drive"],
    [88.6, 125, false, "2h 5m", "89 km drive"],
    [1234, 731, false, "12h 11m", "1,234 km drive"],
  ])(
    "shows a route of %d km and %d minutes (miles: %s)",
    (driveKm, driveMinutes, usesMiles, value, label) => {
      expect(formatDistance({ driveKm, driveMinutes, isEstimate: false }, usesMiles)).toEqual({
        value,
        label,
      });
    },
  );

  it.each([
    [12.3, 17, false, "~15 min", "about 12 km"],
    [12.3, 17, true, "~15 min", "about 8 mi"],
    [0.64, 1, false, "~1 min", "about 0.6 km"],
    [318, 215, false, "~3.5 h", "about 320 km"],
    [5570, null, false, "Far away", "about 5,600 km"],
    [0, 0, false, "Nearby", "same area"],
  ])(
    "rounds an estimate of %d km and %s minutes (miles: %s)",
    (driveKm, driveMinutes, usesMiles, value, label) => {
      expect(formatDistance({ driveKm, driveMinutes, isEstimate: true }, usesMiles)).toEqual({
        value,
        label,
      });
    },
  );
});
