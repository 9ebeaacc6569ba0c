export { VerificationQueueScreen as default } from "@/presentation/verification/screens/VerificationQueueScreen";
