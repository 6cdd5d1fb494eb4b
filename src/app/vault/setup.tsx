export { VaultSetupScreen as default } from "@/features/vault/VaultSetupScreen";
