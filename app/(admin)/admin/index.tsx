export { AdminScreen as default } from "@/presentation/admin/screens/AdminScreen";
