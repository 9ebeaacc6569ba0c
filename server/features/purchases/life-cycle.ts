import type {
  Payment,
  ProviderMethod,
  Purpose,
} from "@/contract/api/payments.contract";
import { inEachLanguage } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import { productRoute, receiptRoute } from "@/contract/rules/routes";
import type { Transaction } from "@/server/platform/database";
import { enqueue, type Job } from "@/server/platform/jobs";
import type { Platform } from "@/server/platform/platform.interface";
import { available, found } from "@/server/platform/refusal";
import { notify } from "../notifications/notifications.service";
import {
  wordAnnouncement,
  type Announcement,
} from "../notifications/notifications.texts";
import type { PaymentEvent } from "../payments/payment-provider.interface";
import {
  findPayment,
  findPaymentByRef,
  setTransactionId,
} from "../payments/payments.queries";
import {
  beginRefund,
  capturePayment,
  failPayment,
  finishRefund,
  returnLateMoney,
} from "../payments/payments.service";
import type { Settlement } from "../payments/settlement.interface";
import type {
  DeliveryOutcome,
  OutcomeListener,
  Product,
  PurchaseOutcome,
} from "./product.interface";
import {
  advancePurchase,
  lockPurchase,
  lockPurchaseByRef,
  type PurchaseRow,
} from "./purchases.queries";
import {
  announcements,
  notRefundable,
  refundedAnnouncement,
} from "./purchases.texts";

export const fulfilJob: Job<{ id: string }> = { name: "purchases_fulfil" };

type Delivery = Omit<
  Extract<DeliveryOutcome, { status: "delivered" }>,
  "status"
>;

export function receiptNumber(year: number, position: number): string {
  return `SMG-${year}-${String(position).padStart(6, "0")}`;
}

/** Every move from one purchase state to another. A method that takes `tx` needs the purchase locked. */
export class LifeCycle implements Settlement {
  private readonly products = new Map<Purpose, Product>();
  private readonly listeners: [Purpose, OutcomeListener][] = [];

  constructor(protected readonly platform: Platform) {}

  sell(purpose: Purpose, product: Product): void {
    this.products.set(purpose, product);
  }

  productFor(purpose: Purpose): Product | undefined {
    return this.products.get(purpose);
  }

  onOutcome(purpose: Purpose, listener: OutcomeListener): void {
    this.listeners.push([purpose, listener]);
  }

  announce(
    tx: Transaction,
    purchase: PurchaseRow,
    announcement: Announcement,
    route = receiptRoute(purchase.id),
  ): void {
    const text = wordAnnouncement(
      announcement,
      (language) =>
        `${purchase.description[language].title} · ${formatXof(purchase.amount, language)}`,
    );
    notify(this.platform, tx, {
      userId: purchase.userId,
      topic: "payments",
      text,
      route,
    });
  }

  private async tellListeners(
    tx: Transaction,
    purchase: PurchaseRow,
    outcome: PurchaseOutcome,
  ): Promise<void> {
    for (const [purpose, listener] of this.listeners) {
      if (purpose === purchase.purpose) await listener(tx, purchase, outcome);
    }
  }

  settle(method: ProviderMethod, event: PaymentEvent): Promise<void> {
    const { db, log } = this.platform;
    return db.transaction(async (tx) => {
      // The payment is read behind the lock, so it is up to date.
      const [purchase, payment] = await Promise.all([
        lockPurchaseByRef(tx, method, event.providerRef),
        findPaymentByRef(tx, method, event.providerRef),
      ]);
      if (!purchase || !payment)
        return log.warn({ method }, "webhook for an unknown payment");
      if (event.status === "paid" && event.transactionId)
        setTransactionId(tx, payment.id, event.transactionId);

      if (event.status === "failed") {
        if (payment.status === "pending")
          await this.fail(tx, purchase, "declined");
      } else if (payment.status === "failed") {
        if (await returnLateMoney(tx, payment, event.amount)) {
          this.announce(
            tx,
            { ...purchase, amount: event.amount },
            announcements.lateMoney,
          );
        }
      } else if (event.amount !== payment.amount || event.currency !== "XOF") {
        // The payment lapses, and what the provider really took is then refunded.
        log.error(
          { paymentId: payment.id },
          "webhook with the wrong amount or currency",
        );
      } else if (payment.status === "pending") {
        await this.markPaid(tx, purchase, payment);
      }
    });
  }

  protected async markPaid(
    tx: Transaction,
    purchase: PurchaseRow,
    payment: Payment,
  ): Promise<void> {
    capturePayment(tx, payment);
    const paid = {
      ...purchase,
      paymentId: payment.id,
      method: payment.method,
      paidAt: tx.now.toISOString(),
    };
    const product = this.productFor(purchase.purpose);
    if (product && !product.fulfilment) return this.deliver(tx, paid);
    advancePurchase(tx, paid, { state: "paid" });
    enqueue(tx, fulfilJob, { id: purchase.id });
  }

  async deliver(
    tx: Transaction,
    purchase: PurchaseRow,
    { codes = [], description, record }: Delivery = {},
  ): Promise<void> {
    const product = available(this.productFor(purchase.purpose));
    const delivered = advancePurchase(tx, purchase, {
      state: "delivered",
      deliveredAt: tx.now.toISOString(),
      receiptNo: receiptNumber(tx.now.getUTCFullYear(), purchase.seq),
      codes,
      ...(description && { description }),
    });
    await record?.(tx, delivered);
    await product.confirm?.(tx, delivered);
    const announcement: Announcement = inEachLanguage((language) => [
      product.deliveredTitle[language],
    ]);
    this.announce(
      tx,
      delivered,
      announcement,
      productRoute(purchase.purpose, purchase.id),
    );
    await this.tellListeners(tx, delivered, "delivered");
  }

  /** Ends an unpaid purchase and frees what it held. Any other is left as it is. */
  async fail(
    tx: Transaction,
    purchase: PurchaseRow,
    endReason: "declined" | "expired" | "abandoned",
  ): Promise<PurchaseRow> {
    if (purchase.state !== "awaiting_payment") return purchase;
    const product = this.productFor(purchase.purpose);
    if (purchase.paymentId) failPayment(tx, purchase.paymentId);
    const failed = advancePurchase(tx, purchase, {
      state: "failed",
      endReason,
      endedAt: tx.now.toISOString(),
    });
    // A form left before paying, with nothing held, is no news.
    const isNews =
      !purchase.quiet &&
      (purchase.paymentId !== null || product?.release !== undefined);
    if (isNews && endReason !== "abandoned")
      this.announce(tx, failed, announcements[endReason]);
    await this.tellListeners(tx, failed, "failed");
    await product?.release?.(tx, purchase);
    return failed;
  }

  isRefundable({ state, purpose }: PurchaseRow): boolean {
    return (
      state === "paid" ||
      (state === "delivered" && !this.productFor(purpose)?.isFinal)
    );
  }

  /** Refunds something paid or delivered. While a supplier's answer is unknown, it refuses. */
  async cancel(tx: Transaction, purchase: PurchaseRow): Promise<void> {
    if (!this.isRefundable(purchase)) throw notRefundable();
    await this.refund(tx, purchase, "cancelled");
  }

  async refund(
    tx: Transaction,
    purchase: PurchaseRow,
    endReason: "undeliverable" | "cancelled",
  ): Promise<void> {
    await this.productFor(purchase.purpose)?.release?.(tx, purchase);
    const payment = found(await findPayment(tx, purchase.paymentId));
    await beginRefund(tx, payment);
    const refunding = advancePurchase(tx, purchase, {
      state: "refunding",
      endReason,
      endedAt: tx.now.toISOString(),
    });
    await this.tellListeners(tx, refunding, "refunding");
    if (payment.method === "balance") await this.completeRefund(tx, payment.id);
    else this.announce(tx, refunding, announcements[endReason]);
  }

  async completeRefund(
    tx: Transaction,
    paymentId: string,
    reference?: string,
  ): Promise<void> {
    const payment = found(await findPayment(tx, paymentId));
    const purchase = found(await lockPurchase(tx, payment.targetId));
    const amount = await finishRefund(tx, payment, reference);
    if (amount === undefined) return;
    // Returning late money leaves the purchase as it was.
    if (purchase.state === "refunding" && purchase.paymentId === paymentId) {
      advancePurchase(tx, purchase, {
        state: "refunded",
        refundedAt: tx.now.toISOString(),
      });
    }
    this.announce(
      tx,
      { ...purchase, amount },
      refundedAnnouncement(payment.method),
    );
  }
}
