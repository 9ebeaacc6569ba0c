import type { ProviderMethod } from "@/contract/api/payments.contract";
import type { Transaction } from "@/server/platform/database";
import type { PaymentEvent } from "./payment-provider.interface";

/** What payments asks of purchases, which it may not import. Both are safe to repeat. */
export interface Settlement {
  settle(method: ProviderMethod, event: PaymentEvent): Promise<void>;
  /** The money is back with the payer. `reference` is that of a transfer made by hand. */
  completeRefund(
    tx: Transaction,
    paymentId: string,
    reference?: string,
  ): Promise<void>;
}
