import { paymentEndpoints } from "@/contract/api/payments.contract";
import {
  purchaseEndpoints,
  type Purchase,
} from "@/contract/api/purchases.contract";
import type { Language } from "@/contract/language";
import type { Page } from "@/contract/page";
import { checkoutRoute } from "@/contract/rules/routes";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { available, found, ownedBy } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import { returnUrlFor } from "../payments/return-page";
import { purchaseJobs } from "./purchases.jobs";
import {
  anonymisePurchases,
  findPurchase,
  listPurchases,
  listReceipts,
  lockAllUnpaid,
  lockPurchase,
  type PurchaseRow,
} from "./purchases.queries";
import type { Purchases } from "./purchases.service";
import { erasedDescription } from "./purchases.texts";

export function presentPurchase(
  row: PurchaseRow,
  language: Language,
): Purchase {
  return { ...row, description: row.description[language] };
}

function presentPage(
  page: Page<PurchaseRow>,
  language: Language,
): Page<Purchase> {
  return {
    ...page,
    items: page.items.map((row) => presentPurchase(row, language)),
  };
}

export function purchasesFeature(
  platform: Platform,
  purchases: Purchases,
): Feature {
  const { db, settings } = platform;
  return {
    routes: [
      route(paymentEndpoints.create, (call) => {
        const { input, language } = call;
        const returnUrl = returnUrlFor(
          settings,
          input.returnTo,
          checkoutRoute(input.purpose, input.targetId),
        );
        return purchases.pay(call, { ...input, language, returnUrl });
      }),
      route(purchaseEndpoints.list, async ({ user, input, language }) =>
        presentPage(await listPurchases(db, user.id, input), language),
      ),
      route(purchaseEndpoints.receipts, async ({ user, input, language }) =>
        presentPage(await listReceipts(db, user.id, input), language),
      ),
      route(purchaseEndpoints.get, async ({ user, input, language }) =>
        presentPurchase(
          ownedBy(user.id, await findPurchase(db, input.id)),
          language,
        ),
      ),
      route(purchaseEndpoints.repeat, async (call) => {
        const earlier = ownedBy(
          call.user.id,
          await findPurchase(db, call.input.id),
        );
        const product = available(purchases.productFor(earlier.purpose));
        const id = await purchases.reserve(call, earlier.purpose, () =>
          product.repeat(earlier),
        );
        return presentPurchase(
          found(await findPurchase(db, id)),
          call.language,
        );
      }),
      route(purchaseEndpoints.abandon, ({ user, input, language }) =>
        db.transaction(async (tx) => {
          const purchase = ownedBy(user.id, await lockPurchase(tx, input.id));
          return presentPurchase(
            await purchases.fail(tx, purchase, "abandoned"),
            language,
          );
        }),
      ),
    ],
    ...purchaseJobs(platform, purchases),
    account: {
      async close(tx, userId) {
        for (const purchase of await lockAllUnpaid(tx, userId))
          await purchases.fail(tx, purchase, "abandoned");
      },
      erase: (tx, userId) => anonymisePurchases(tx, userId, erasedDescription),
    },
  };
}
