export { StoredDataScreen as default } from "@/presentation/account/screens/StoredDataScreen";
