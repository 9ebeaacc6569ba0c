export { LoadBalanceScreen as default } from "@/presentation/wallet/screens/LoadBalanceScreen";
