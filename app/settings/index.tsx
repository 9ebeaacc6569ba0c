export { SettingsScreen as default } from "@/presentation/account/screens/SettingsScreen";
