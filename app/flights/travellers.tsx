export { TravellersScreen as default } from "@/presentation/flights/screens/TravellersScreen";
