export { SignInScreen as default } from "@/presentation/auth/screens/SignInScreen";
