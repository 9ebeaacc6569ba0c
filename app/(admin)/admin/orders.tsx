export { ShippingScreen as default } from "@/presentation/shop-admin/screens/ShippingScreen";
