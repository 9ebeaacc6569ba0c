export { ReceiptsScreen as default } from "@/presentation/receipts/screens/ReceiptsScreen";
