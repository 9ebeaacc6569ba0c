import type { ReactNode } from "react";
import { IdentifierScreen } from "@/presentation/account/screens/IdentifierScreen";

export default function PhoneRoute(): ReactNode {
  return <IdentifierScreen method="phone" />;
}
