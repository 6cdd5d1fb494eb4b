export { HomeAddressStepScreen as default } from "@/features/onboarding/HomeAddressStepScreen";
