export { ConversationsScreen as default } from "@/presentation/chat/screens/ConversationsScreen";
