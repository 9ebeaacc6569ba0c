export { HostDashboardScreen as default } from "@/presentation/hosting/screens/HostDashboardScreen";
