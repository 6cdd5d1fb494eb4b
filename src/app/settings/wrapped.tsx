export { WrappedMenuScreen as default } from "@/features/wrapped/WrappedMenuScreen";
