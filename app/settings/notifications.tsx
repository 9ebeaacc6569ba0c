export { NotificationChoicesScreen as default } from "@/presentation/account/screens/NotificationChoicesScreen";
