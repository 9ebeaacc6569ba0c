export { InboxScreen as default } from "@/presentation/notifications/screens/InboxScreen";
