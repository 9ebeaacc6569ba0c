import type {
  BillAccount,
  TopUp,
  TopUpCatalogue,
} from "@/contract/api/topups.contract";

export interface TopUpOrder extends Pick<
  TopUp,
  "kind" | "operator" | "target" | "amount" | "bundleId"
> {
  /** Ours. `check` must be able to find the order by it. */
  reference: string;
}

export type TopUpResult =
  /** `codes` are electricity tokens, in the order in which they must be entered. */
  | { status: "delivered"; codes?: string[]; kwh?: number }
  /** `missing`: the supplier has never seen the reference. */
  | { status: "refused" | "pending" | "missing" };

/** Sends airtime and data, and pays meters and bills. Throwing means that the outcome is unknown. */
export interface TopUpSupplier {
  /** The mobile operators' ids are `orange`, `mtn` and `moov`. */
  catalogue(signal: AbortSignal): Promise<TopUpCatalogue>;
  /** Gives null for a meter or customer number that the operator does not know. */
  lookUp(
    account: Pick<TopUp, "kind" | "operator" | "target">,
    signal: AbortSignal,
  ): Promise<BillAccount | null>;
  send(order: TopUpOrder, signal: AbortSignal): Promise<TopUpResult>;
  check(reference: string, signal: AbortSignal): Promise<TopUpResult>;
}
