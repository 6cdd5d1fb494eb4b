import type { TownPlan } from "./town-plan";

const MAIN_ROAD = { highway: "secondary" };
const BRIDGE = { highway: "secondary", bridge: "yes" };
const ONE_WAY = { oneway: "yes" };

/**
 * An invented town, placed in an empty forest in Pennsylvania. The Alder River divides it, Alder Bridge is
 * the only crossing, and Linden Avenue is one-way northbound. Run build-sample-town.ts after a change.
 */
export const SAMPLE_TOWN: TownPlan = {
  name: "Alderbrook",
  postcode: "17799",
  center: { lat: 41.25, lng: -77.75 },
  rivers: [
    {
      name: "Alder River",
      course: [
        [60, 2200],
        [-50, 700],
        [40, -600],
        [-70, -2200],
      ],
    },
  ],
  streets: [
    { name: "Alder Bridge", from: [-200, 0], to: [200, 0], houseCount: 0, tags: BRIDGE },

    // West bank
    { name: "Maple Street", from: [-3000, 1600], to: [-200, 1600], houseCount: 120 },
    { name: "Walnut Street", from: [-3000, 800], to: [-200, 800], houseCount: 240 },
    { name: "Market Street", from: [-3000, 0], to: [-200, 0], houseCount: 160, tags: MAIN_ROAD },
    { name: "Orchard Lane", from: [-3000, -800], to: [-200, -800], houseCount: 80 },
    { name: "Mill Road", from: [-3000, -1600], to: [-200, -1600], houseCount: 60 },
    { name: "Highland Avenue", from: [-3000, -1600], to: [-3000, 1600], houseCount: 100 },
    { name: "2nd Avenue", from: [-2000, -1600], to: [-2000, 1600], houseCount: 100 },
    { name: "Elm Avenue", from: [-1000, -1600], to: [-1000, 1600], houseCount: 120 },
    { name: "Riverside Drive", from: [-200, -1600], to: [-200, 1600], houseCount: 80 },

    // East bank
    { name: "St. Anne's Road", from: [200, 1600], to: [3000, 1600], houseCount: 60 },
    { name: "Garden Street", from: [200, 800], to: [3000, 800], houseCount: 120 },
    { name: "Station Road", from: [200, 0], to: [3000, 0], houseCount: 140, tags: MAIN_ROAD },
    { name: "Chestnut Street", from: [200, -800], to: [3000, -800], houseCount: 160 },
    { name: "Millfield Road", from: [200, -1600], to: [3000, -1600], houseCount: 100 },
    { name: "Quay Street", from: [200, -1600], to: [200, 1600], houseCount: 60 },
    { name: "Linden Avenue", from: [1000, -1600], to: [1000, 1600], houseCount: 100, tags: ONE_WAY },
    { name: "Park Avenue", from: [2000, -1600], to: [2000, 1600], houseCount: 120 },
    { name: "Brontë Avenue", from: [3000, -1600], to: [3000, 1600], houseCount: 80 },
  ],
  venues: [
    {
      name: "Osteria Nove",
      streetName: "Quay Street",
      houseNumber: 9,
      elementType: "node",
      tags: { amenity: "restaurant" },
    },
    {
      name: "Little Owl Coffee",
      streetName: "Market Street",
      houseNumber: 132,
      elementType: "node",
      tags: { amenity: "cafe" },
    },
    {
      name: "Riverside Cinema",
      streetName: "Riverside Drive",
      houseNumber: 45,
      elementType: "way",
      tags: { amenity: "cinema", building: "yes" },
    },
    {
      name: "Riviera Wine Bar",
      streetName: "Station Road",
      houseNumber: 18,
      elementType: "node",
      tags: { amenity: "bar" },
    },
    {
      name: "Botanical Garden",
      streetName: "Garden Street",
      houseNumber: 100,
      elementType: "relation",
      tags: { leisure: "garden" },
    },
  ],
};
