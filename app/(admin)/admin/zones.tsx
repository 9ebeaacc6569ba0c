export { ZonesScreen as default } from "@/presentation/shop-admin/screens/ZonesScreen";
