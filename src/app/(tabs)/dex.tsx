export { DexScreen as default } from "@/features/badges/DexScreen";
