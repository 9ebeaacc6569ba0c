import type { ReactNode } from "react";
import { TransfersScreen } from "@/presentation/desk/screens/TransfersScreen";

export default function DebtsRoute(): ReactNode {
  return <TransfersScreen kind="debt" />;
}
