import type { ReactNode } from "react";
import { TransfersScreen } from "@/presentation/desk/screens/TransfersScreen";

export default function PayoutsRoute(): ReactNode {
  return <TransfersScreen kind="payout" />;
}
