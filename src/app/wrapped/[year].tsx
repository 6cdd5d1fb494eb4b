export { WrappedYearScreen as default } from "@/features/wrapped/WrappedYearScreen";
