export const GEOCODED_ADDRESS = {
  address: "48 Elm Avenue, Alderbrook, 17799",
  lat: 41.24703,
  lng: -77.76172,
};
export const CURRENT_ADDRESS = {
  address: "14 Maple Street, Alderbrook, 17799",
  lat: 41.26457,
  lng: -77.78201,
};

export function createFakeLocator() {
  return {
    findAddress: jest.fn(async (_text: string) => GEOCODED_ADDRESS),
    findCurrentAddress: jest.fn(async () => CURRENT_ADDRESS),
  };
}
