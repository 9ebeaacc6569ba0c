export { TripsScreen as default } from "@/presentation/trips/screens/TripsScreen";
