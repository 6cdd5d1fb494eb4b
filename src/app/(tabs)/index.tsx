export { GalleryScreen as default } from "@/features/profiles/gallery/GalleryScreen";
