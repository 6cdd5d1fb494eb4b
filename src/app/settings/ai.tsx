export { AiSettingsScreen as default } from "@/features/ai/settings/AiSettingsScreen";
