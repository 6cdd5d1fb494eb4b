export { RescueCallScreen as default } from "@/features/rescue-call/setup/RescueCallScreen";
