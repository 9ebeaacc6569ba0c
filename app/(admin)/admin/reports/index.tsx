export { ReportQueueScreen as default } from "@/presentation/moderation/screens/ReportQueueScreen";
