import type { PurchaseDescription } from "@/contract/api/purchases.contract";
import type { Localized } from "@/contract/language";
import type { Transaction } from "@/server/platform/database";
import type { NewPurchase, PurchaseRow } from "./purchases.queries";

type Step = (tx: Transaction, purchase: PurchaseRow) => Promise<unknown> | void;

/** Something priced by the server and ready to be held for a buyer. */
export interface Reservation {
  amount: number;
  /** What Home, the Payment screen and the receipt say of it. */
  description: Localized<PurchaseDescription>;
  /** Stays out of the history and the inbox until it is paid. */
  quiet?: boolean;
  /** Stores the product's record under the purchase's id, and takes its stock or nights. */
  hold(tx: Transaction, purchase: NewPurchase): Promise<unknown> | void;
  /** Runs after the hold is rolled back, and may throw a refusal in place of a constraint's error. */
  explain?(error: unknown): Promise<void>;
}

export type DeliveryOutcome =
  | {
      status: "delivered";
      codes?: string[];
      /** Replaces the description, when delivery adds to what the receipt says. */
      description?: Localized<PurchaseDescription>;
      /** Stores what the supplier gave, in the delivering transaction. */
      record?: Step;
    }
  /** Certainly not delivered, now or later. */
  | { status: "refused" }
  /** The supplier has the request and is still at work. */
  | { status: "pending" }
  /** The supplier has never seen our reference. */
  | { status: "missing" };

/** The purchase's id is our reference. Throwing means that the outcome is unknown. */
export interface Fulfilment {
  /** Called at most once for a purchase. */
  send(purchase: PurchaseRow, signal: AbortSignal): Promise<DeliveryOutcome>;
  check(purchase: PurchaseRow, signal: AbortSignal): Promise<DeliveryOutcome>;
}

/** How one kind of thing plugs into the purchase life cycle. */
export interface Product {
  /** The title of the notification that announces delivery. */
  deliveredTitle: Localized;
  /** Once delivered, it can never be refunded. */
  isFinal?: boolean;
  /** Prices the same thing afresh, for "try again" and "buy again". */
  repeat(purchase: PurchaseRow): Promise<Reservation> | Reservation;
  /** For a price that a reservation cannot hold: asked just before the first payment. It may refuse. */
  currentPrice?(purchase: PurchaseRow): Promise<number>;
  /** Delivery by a supplier, in a job. Without it, paying delivers at once. */
  fulfilment?: Fulfilment;
  /** Runs in the transaction that marks the purchase delivered. */
  confirm?: Step;
  /**
   * Runs once, when the purchase fails or its refund begins, and sees it as it was just before.
   * It may refuse the refund of something delivered; otherwise it must succeed.
   */
  release?: Step;
}

export type PurchaseOutcome = "delivered" | "failed" | "refunding";

/** Lets a later feature act on an outcome, in the same transaction. */
export type OutcomeListener = (
  tx: Transaction,
  purchase: PurchaseRow,
  outcome: PurchaseOutcome,
) => Promise<unknown> | void;
