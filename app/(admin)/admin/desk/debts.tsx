import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const TransfersScreen = backOfficeScreen("TransfersScreen");

export default function DebtsRoute(): ReactNode {
  return <TransfersScreen kind="debt" />;
}
