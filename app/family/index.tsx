export { FamilyScreen as default } from "@/presentation/family/screens/FamilyScreen";
