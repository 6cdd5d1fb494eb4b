export { NewProfileScreen as default } from "@/features/profiles/editor/NewProfileScreen";
