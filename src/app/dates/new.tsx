export { NewDateScreen as default } from "@/features/dates/editor/NewDateScreen";
