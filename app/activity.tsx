export { ActivityScreen as default } from "@/presentation/receipts/screens/ActivityScreen";
