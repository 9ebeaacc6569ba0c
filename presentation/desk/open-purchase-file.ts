import { router } from "expo-router";

export function openPurchaseFile(purchaseId: string): void {
  router.push(`/admin/desk/purchases/${purchaseId}`);
}
