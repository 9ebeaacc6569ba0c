export { MyOrdersScreen as default } from "@/presentation/orders/screens/MyOrdersScreen";
