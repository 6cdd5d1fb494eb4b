export const ADDRESS_DATA_CREDIT = "© OpenStreetMap contributors, GeoNames";
export const TOWN_DATA_CREDIT = "Towns by GeoNames";
