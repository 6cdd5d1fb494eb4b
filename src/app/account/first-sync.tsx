export { FirstSyncScreen as default } from "@/features/account/status/FirstSyncScreen";
