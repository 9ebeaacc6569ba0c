import type { ReactNode } from "react";
import { HostDashboardScreen } from "@/presentation/hosting/screens/HostDashboardScreen";

export default function PayoutsRoute(): ReactNode {
  return <HostDashboardScreen firstTab="payouts" />;
}
