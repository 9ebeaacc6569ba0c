export { BlockedUsersScreen as default } from "@/presentation/moderation/screens/BlockedUsersScreen";
