import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const IdentifierScreen = serviceScreen("IdentifierScreen");

export default function EmailRoute(): ReactNode {
  return <IdentifierScreen method="email" />;
}
