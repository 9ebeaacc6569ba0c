import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const PurchaseQueueScreen = backOfficeScreen("PurchaseQueueScreen");

export default function QuestionsRoute(): ReactNode {
  return <PurchaseQueueScreen name="help" />;
}
