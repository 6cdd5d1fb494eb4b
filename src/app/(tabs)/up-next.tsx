export { UpNextScreen as default } from "@/features/upcoming/UpNextScreen";
