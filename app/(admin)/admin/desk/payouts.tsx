import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const TransfersScreen = backOfficeScreen("TransfersScreen");

export default function PayoutsRoute(): ReactNode {
  return <TransfersScreen kind="payout" />;
}
