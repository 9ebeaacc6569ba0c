import type { ReactNode } from "react";
import { TransfersScreen } from "@/presentation/desk/screens/TransfersScreen";

export default function RefundsRoute(): ReactNode {
  return <TransfersScreen kind="refund" />;
}
