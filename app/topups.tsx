export { TopUpScreen as default } from "@/presentation/topups/screens/TopUpScreen";
