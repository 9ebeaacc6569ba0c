import type { ReactNode } from "react";
import { PurchaseQueueScreen } from "@/presentation/desk/screens/PurchaseQueueScreen";

export default function StuckRoute(): ReactNode {
  return <PurchaseQueueScreen name="stuck" />;
}
