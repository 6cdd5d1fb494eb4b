export { RecentlyDeletedScreen as default } from "@/features/settings/RecentlyDeletedScreen";
