export { DeskScreen as default } from "@/presentation/desk/screens/DeskScreen";
