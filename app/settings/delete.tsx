export { DeleteAccountScreen as default } from "@/presentation/account/screens/DeleteAccountScreen";
