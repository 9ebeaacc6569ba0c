export { WhatsAppScreen as default } from "@/presentation/whatsapp/screens/WhatsAppScreen";
