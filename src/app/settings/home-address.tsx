export { HomeAddressScreen as default } from "@/features/places/HomeAddressScreen";
