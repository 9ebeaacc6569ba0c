import { requestRoute } from "@/contract/api/family.contract";
import type { TopUp } from "@/contract/api/topups.contract";
import { inEachLanguage } from "@/contract/language";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { found, ownedBy, Refusal } from "@/server/platform/refusal";
import { notify } from "../notifications/notifications.service";
import { lockPurchase } from "../purchases/purchases.queries";
import type { Buyer, Purchases } from "../purchases/purchases.service";
import { alreadyPaid } from "../purchases/purchases.texts";
import { findTopUp } from "../topups/topups.queries";
import type { TopUps } from "../topups/topups.service";
import { sendLater } from "../whatsapp/outbox.service";
import { payerTexts, relativeTexts, wordWish } from "./family.texts";
import type { RelativeRow } from "./relatives.queries";
import {
  findAnsweringTopUp,
  findRequest,
  insertRequest,
  markRequestDeclined,
  reviewRequests,
  type Wish,
} from "./requests.queries";

const REQUESTS_PER_DAY = 5;

function requestClosed(): Refusal {
  return new Refusal(409, "request_closed", {
    fr: "Cette demande n’attend plus de réponse.",
    en: "This request no longer awaits an answer.",
  });
}

/** Gives what to tell the relative. */
export async function askPayer(
  platform: Platform,
  tx: Transaction,
  { id, userId, name, payerName }: RelativeRow,
  wish: Wish,
): Promise<string> {
  const t = relativeTexts[wish.language];
  const { isAlreadyOpen, inLastDay } = await reviewRequests(tx, id, wish);
  if (isAlreadyOpen) return t.alreadyAsked(payerName);
  if (inLastDay >= REQUESTS_PER_DAY) return t.tooMany(REQUESTS_PER_DAY);

  const request = await insertRequest(tx, id, wish);
  notify(platform, tx, {
    userId,
    topic: "family",
    route: requestRoute(request.id),
    text: inEachLanguage((language) =>
      payerTexts[language].asked(name, wordWish(wish, language)),
    ),
  });
  return t.asked(payerName, wordWish(wish, wish.language));
}

/** Gives the top-up already under way if there is one, so that nobody pays twice. */
export async function acceptRequest(
  { db }: Platform,
  topUps: TopUps,
  buyer: Buyer,
  id: string,
): Promise<TopUp> {
  const request = ownedBy(buyer.user.id, await findRequest(db, id));
  if (request.status !== "open") throw requestClosed();
  const underWay = await findAnsweringTopUp(db, request);
  if (underWay) return found(await findTopUp(db, underWay.id));

  const { kind, target, amount } = request;
  const operator = (kind === "airtime" && request.operator) || undefined;
  return topUps.reserve(buyer, { kind, target, amount, operator }, "app");
}

export function declineRequest(
  { db }: Platform,
  purchases: Purchases,
  userId: string,
  id: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const request = ownedBy(userId, await findRequest(tx, id));
    const underWay = await findAnsweringTopUp(tx, request);
    if (underWay) {
      const purchase = found(await lockPurchase(tx, underWay.id));
      if (purchase.paidAt) throw alreadyPaid();
      await purchases.fail(tx, purchase, "abandoned");
    }
    if (!(await markRequestDeclined(tx, id))) throw requestClosed();

    const { senderId, phone, payerName, language } = request;
    const text = relativeTexts[language].declined(
      payerName,
      wordWish(request, language),
    );
    sendLater(tx, { userId, senderId, smsTo: phone }, { text });
  });
}
