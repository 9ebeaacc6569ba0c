export { PersonalDetailsScreen as default } from "@/presentation/account/screens/PersonalDetailsScreen";
