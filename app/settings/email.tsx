import type { ReactNode } from "react";
import { IdentifierScreen } from "@/presentation/account/screens/IdentifierScreen";

export default function EmailRoute(): ReactNode {
  return <IdentifierScreen method="email" />;
}
