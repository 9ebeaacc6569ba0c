import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const HostDashboardScreen = backOfficeScreen("HostDashboardScreen");

export default function PayoutsRoute(): ReactNode {
  return <HostDashboardScreen firstTab="payouts" />;
}
