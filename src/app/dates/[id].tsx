export { EditDateScreen as default } from "@/features/dates/editor/EditDateScreen";
