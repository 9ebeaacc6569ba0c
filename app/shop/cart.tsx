export { CartCheckoutScreen as default } from "@/presentation/shop/screens/CartCheckoutScreen";
