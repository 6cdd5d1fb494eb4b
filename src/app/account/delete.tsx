export { DeleteAccountScreen as default } from "@/features/account/sign-out/DeleteAccountScreen";
