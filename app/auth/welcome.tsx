export { WelcomeScreen as default } from "@/presentation/auth/screens/WelcomeScreen";
