export { ProfileMediaScreen as default } from "@/features/media/ProfileMediaScreen";
