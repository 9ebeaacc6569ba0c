export { ShopScreen as default } from "@/presentation/shop/screens/ShopScreen";
