import type { ReactNode } from "react";
import { PurchaseQueueScreen } from "@/presentation/desk/screens/PurchaseQueueScreen";

export default function QuestionsRoute(): ReactNode {
  return <PurchaseQueueScreen name="help" />;
}
