export { MyEsimsScreen as default } from "@/presentation/esims/screens/MyEsimsScreen";
