export { ScreenshotImportScreen as default } from "@/features/screenshot-import/ScreenshotImportScreen";
