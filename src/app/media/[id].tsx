export { MediaViewerScreen as default } from "@/features/media/MediaViewerScreen";
