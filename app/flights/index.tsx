export { FlightSearchScreen as default } from "@/presentation/flights/screens/FlightSearchScreen";
