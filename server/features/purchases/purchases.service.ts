import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import type {
  Payment,
  PaymentMethod,
  ProviderMethod,
  Purpose,
} from "@/contract/api/payments.contract";
import { HOLD_MINUTES } from "@/contract/api/purchases.contract";
import type { Language } from "@/contract/language";
import {
  violates,
  type Connection,
  type Transaction,
} from "@/server/platform/database";
import { WEBHOOK_BASE } from "@/server/platform/http-app";
import { askOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import {
  available,
  invalidField,
  notFound,
  ownedBy,
} from "@/server/platform/refusal";
import type { RequestKey } from "@/server/platform/route";
import { shareLookups } from "@/server/platform/shared-read";
import { BALANCE_CONSTRAINT } from "../ledger/ledger.queries";
import type {
  OpenedCheckout,
  PaymentProviders,
} from "../payments/payment-provider.interface";
import {
  findPayment,
  findPaymentByKey,
  insertPayment,
  PAYMENT_KEY_CONSTRAINT,
} from "../payments/payments.queries";
import { failPayment } from "../payments/payments.service";
import { LifeCycle } from "./life-cycle";
import type { Reservation } from "./product.interface";
import {
  attachPayment,
  findPurchases,
  findPurchasesByKey,
  insertPurchase,
  lockPurchase,
  repricePurchase,
  type OwnedKey,
  type PurchaseRow,
} from "./purchases.queries";
import {
  alreadyPaid,
  insufficientBalance,
  keyReused,
  priceChanged,
  reservationOver,
} from "./purchases.texts";

/** A route's call fits this as it is. */
export interface Buyer {
  user: { id: string };
  requestKey?: RequestKey;
}

interface PaymentRequest {
  method: PaymentMethod;
  amount: number;
  purpose: Purpose;
  targetId: string;
  language: Language;
  returnUrl: string;
}

/** Gives what an earlier request with the buyer's key created. */
async function findReplay<Row extends { requestHash: string }>(
  { user, requestKey }: Buyer,
  find: (owned: OwnedKey) => Promise<Row | undefined>,
): Promise<Row | undefined> {
  const earlier =
    requestKey && (await find({ userId: user.id, key: requestKey.key }));
  if (earlier && earlier.requestHash !== requestKey.hash) throw keyReused();
  return earlier;
}

const holdFrom = (now: Date): string =>
  addMinutes(now, HOLD_MINUTES).toISOString();

/** The two steps that a buyer takes: reserving, then paying. */
export class Purchases extends LifeCycle {
  private readonly findById = shareLookups((ids: string[]) =>
    findPurchases(this.platform.db, ids),
  );
  private readonly findByKey = shareLookups((keys: OwnedKey[]) =>
    findPurchasesByKey(this.platform.db, keys),
  );

  constructor(
    platform: Platform,
    private readonly providers: PaymentProviders,
  ) {
    super(platform);
  }

  /** Gives the purchase's id. `price` runs outside the transaction, so it may ask a supplier. */
  async reserve(
    buyer: Buyer,
    purpose: Purpose,
    price: () => Promise<Reservation> | Reservation,
  ): Promise<string> {
    const { db } = this.platform;
    available(this.productFor(purpose));
    const earlier = await findReplay(buyer, this.findByKey);
    if (earlier) return earlier.id;

    try {
      const {
        amount,
        description,
        quiet = false,
        hold,
        explain,
      } = await price();
      const id = randomUUID();
      await db
        .transaction((tx) => {
          const purchase = {
            id,
            userId: buyer.user.id,
            purpose,
            amount,
            description,
            quiet,
            deadline: holdFrom(tx.now),
            createdAt: tx.now.toISOString(),
          };
          insertPurchase(tx, purchase, buyer.requestKey);
          return hold(tx, purchase);
        })
        .catch(async (error: unknown) => {
          await explain?.(error);
          throw error;
        });
      return id;
    } catch (error) {
      // A twin request may have won meanwhile, and taken the key or the last unit.
      const twin = await findReplay(buyer, this.findByKey);
      if (twin) return twin.id;
      throw error;
    }
  }

  async pay(buyer: Buyer, request: PaymentRequest): Promise<Payment> {
    const { db } = this.platform;
    const id = randomUUID();
    let checkout: OpenedCheckout | undefined;

    await this.refreshPrice(buyer, request);
    if (request.method !== "balance") {
      const purchase = ownedBy(
        buyer.user.id,
        await this.findById(request.targetId),
      );
      const existing = await this.admit(db, buyer, request, purchase);
      if (existing) return existing;
      // Opened before it is stored: one that is never stored is never shown, so nobody can pay it.
      checkout = await this.openCheckout(request.method, id, request);
    }

    try {
      return await db.transaction(async (tx) => {
        const purchase = ownedBy(
          buyer.user.id,
          await lockPurchase(tx, request.targetId),
        );
        const existing = await this.admit(tx, buyer, request, purchase);
        return (
          existing ??
          this.startPayment(
            tx,
            buyer,
            purchase,
            { id, method: request.method },
            checkout,
          )
        );
      });
    } catch (error) {
      if (violates(error, BALANCE_CONSTRAINT)) throw insufficientBalance();
      throw violates(error, PAYMENT_KEY_CONSTRAINT) ? keyReused() : error;
    }
  }

  /** A new price then differs from the request's amount, so the buyer must accept it to pay. */
  private async refreshPrice(
    { user }: Buyer,
    { purpose, targetId }: PaymentRequest,
  ): Promise<void> {
    const { db } = this.platform;
    const product = this.productFor(purpose);
    if (!product?.currentPrice) return;
    const purchase = ownedBy(user.id, await this.findById(targetId));
    if (purchase.purpose !== purpose || purchase.paymentId || purchase.endedAt)
      return;
    const amount = await product.currentPrice(purchase);
    if (amount !== purchase.amount) await repricePurchase(db, targetId, amount);
  }

  /** Refuses what cannot be paid, and gives the payment that already answers the request, if any. */
  private async admit(
    connection: Connection,
    buyer: Buyer,
    request: PaymentRequest,
    purchase: PurchaseRow,
  ): Promise<Payment | undefined> {
    // With no payment yet there is nothing to replay, and a key used elsewhere fails on its index.
    const earlier =
      purchase.paymentId &&
      (await findReplay(buyer, ({ userId, key }) =>
        findPaymentByKey(connection, userId, key),
      ));
    if (earlier) return earlier;

    if (purchase.purpose !== request.purpose) throw notFound();
    available(this.productFor(purchase.purpose));
    if (purchase.paidAt) throw alreadyPaid();
    if (
      purchase.endedAt ||
      new Date(purchase.deadline) <= this.platform.clock.now()
    )
      throw reservationOver();
    if (purchase.amount !== request.amount) throw priceChanged(purchase.amount);
    if (request.method === "balance" && purchase.purpose === "wallet") {
      throw invalidField("method", {
        fr: "Le solde ne peut pas servir à recharger le solde.",
        en: "The balance cannot be used to top up the balance.",
      });
    }
    return purchase.method === request.method
      ? findPayment(connection, purchase.paymentId)
      : undefined;
  }

  private openCheckout(
    method: ProviderMethod,
    paymentId: string,
    { amount, language, returnUrl }: PaymentRequest,
  ): Promise<OpenedCheckout> {
    const { log, settings } = this.platform;
    const provider = available(this.providers[method]);
    const webhookUrl = `${settings.publicUrl}${WEBHOOK_BASE}/${method}`;
    return askOutside(log, `opening a ${method} checkout`, (signal) =>
      provider.openCheckout(
        { paymentId, amount, language, returnUrl, webhookUrl },
        signal,
      ),
    );
  }

  private async startPayment(
    tx: Transaction,
    buyer: Buyer,
    purchase: PurchaseRow,
    { id, method }: Pick<Payment, "id" | "method">,
    checkout: OpenedCheckout | undefined,
  ): Promise<Payment> {
    const payment: Payment = {
      id,
      method,
      userId: purchase.userId,
      amount: purchase.amount,
      currency: "XOF",
      status: "pending",
      providerRef: checkout?.providerRef ?? id,
      checkoutUrl: checkout?.checkoutUrl ?? null,
      purpose: purchase.purpose,
      targetId: purchase.id,
      createdAt: tx.now.toISOString(),
    };
    if (purchase.paymentId) failPayment(tx, purchase.paymentId);
    insertPayment(tx, payment, checkout, buyer.requestKey);
    // Only the first payment restarts the clock, or switching methods would hold stock for ever.
    attachPayment(
      tx,
      payment,
      purchase.paymentId ? purchase.deadline : holdFrom(tx.now),
    );
    if (method !== "balance") return payment;
    await this.markPaid(tx, purchase, payment);
    return { ...payment, status: "succeeded" };
  }
}
