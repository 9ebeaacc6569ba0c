export { DropsScreen as default } from "@/presentation/shop-admin/screens/DropsScreen";
