export { CreateAccountScreen as default } from "@/features/account/create/CreateAccountScreen";
