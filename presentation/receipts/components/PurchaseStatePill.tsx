import type { ReactNode } from "react";
import type { PurchaseState } from "@/contract/api/purchases.contract";
import { Pill } from "@/presentation/components/Pill";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { Tone } from "@/presentation/theme/theme";
import { receiptTexts } from "../receipts.texts";

const TONES: Record<PurchaseState, Tone> = {
  awaiting_payment: "waiting",
  paid: "progress",
  sending: "progress",
  delivered: "success",
  failed: "failure",
  refunding: "progress",
  refunded: "body",
};

export function PurchaseStatePill({
  state,
}: {
  state: PurchaseState;
}): ReactNode {
  return (
    <Pill label={useTexts(receiptTexts).states[state]} tone={TONES[state]} />
  );
}
