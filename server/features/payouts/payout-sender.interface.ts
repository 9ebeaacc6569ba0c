export interface PayoutOrder {
  /** A UUID of ours, stored before the first call. The same reference never pays twice. */
  reference: string;
  /** E.164. */
  phone: string;
  name: string;
  /** What the host receives, in whole XOF. */
  amount: number;
}

export type PayoutResult =
  | { status: "sent"; providerRef: string }
  /** Certainly not paid. `recipient` is the host's account or limit; `provider` is anything else. */
  | { status: "refused"; cause: "recipient" | "provider" }
  /** `missing`: the provider has never seen the reference. */
  | { status: "pending" | "missing" };

/** Throwing means that the outcome is unknown. */
export interface PayoutSender {
  send(order: PayoutOrder, signal: AbortSignal): Promise<PayoutResult>;
  check(reference: string, signal: AbortSignal): Promise<PayoutResult>;
}

/** Payouts to a wallet with no sender wait for staff to send them by hand. */
export type PayoutSenders = Partial<
  Record<"wave" | "orange_money", PayoutSender>
>;
