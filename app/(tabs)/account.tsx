export { AccountScreen as default } from "@/presentation/account/screens/AccountScreen";
