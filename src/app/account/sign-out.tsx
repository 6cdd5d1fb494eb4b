export { SignOutScreen as default } from "@/features/account/sign-out/SignOutScreen";
