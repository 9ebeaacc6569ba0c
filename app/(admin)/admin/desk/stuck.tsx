import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const PurchaseQueueScreen = backOfficeScreen("PurchaseQueueScreen");

export default function StuckRoute(): ReactNode {
  return <PurchaseQueueScreen name="stuck" />;
}
