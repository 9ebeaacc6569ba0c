export { ListingFormScreen as default } from "@/presentation/hosting/screens/ListingFormScreen";
