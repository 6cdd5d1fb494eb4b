export { ProfileDatesScreen as default } from "@/features/dates/ProfileDatesScreen";
