export { CameraScreen as default } from "@/features/media/camera/CameraScreen";
