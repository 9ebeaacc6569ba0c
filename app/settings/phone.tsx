import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const IdentifierScreen = serviceScreen("IdentifierScreen");

export default function PhoneRoute(): ReactNode {
  return <IdentifierScreen method="phone" />;
}
