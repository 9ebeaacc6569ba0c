export { WalletScreen as default } from "@/presentation/wallet/screens/WalletScreen";
