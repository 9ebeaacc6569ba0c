import { topUpRequestSchema } from "@/contract/api/topups.contract";
import { formatAllowance } from "@/contract/rules/data-size";
import { formatXof } from "@/contract/rules/money";
import { detectOperator, formatPhone } from "@/contract/rules/phone";
import type { Platform } from "@/server/platform/platform.interface";
import { found, parseInput } from "@/server/platform/refusal";
import { findPurchase } from "../purchases/purchases.queries";
import type { TopUps } from "../topups/topups.service";
import { askForAmount } from "./ask-for-amount";
import { paymentLinkFor } from "./payment-link";
import type { Draft, Reply, Responder, Turn } from "./responder.interface";
import { MAX_LIST_ROWS, type ListRow } from "./whatsapp-gateway.interface";
import { chatTexts, summarise } from "./whatsapp.texts";

/** Sells airtime and data to a linked chat, asking for whatever is missing. */
export function topUpResponder(platform: Platform, topUps: TopUps): Responder {
  async function offerPayment(turn: Turn, order: object): Promise<Reply> {
    const { language, messageId, userId } = turn;
    const t = chatTexts[language];
    // Keyed by the message, so answering it again after a crash reserves nothing new.
    const key = platform.digest("whatsapp message", messageId);
    const { id } = await topUps.reserve(
      {
        user: { id: found(userId ?? undefined) },
        requestKey: { key, hash: key },
      },
      parseInput(topUpRequestSchema, order, language),
      "whatsapp",
    );
    const purchase = found(await findPurchase(platform.db, id));
    return {
      text: `${summarise(purchase, language)}\n\n${t.payWithin}`,
      link: { label: t.pay, url: paymentLinkFor(platform, id) },
    };
  }

  async function listBundles(
    { language }: Turn,
    phone: string,
    operator: string | undefined,
    skipped = 0,
  ): Promise<Reply> {
    const t = chatTexts[language];
    const rows = (await topUps.catalogue()).bundles
      .filter((bundle) => bundle.operator === operator)
      .sort((first, second) => first.priceXof - second.priceXof)
      .slice(skipped)
      .map((bundle): ListRow => ({
        id: `bundle ${phone} ${operator} ${bundle.id}`,
        title: formatAllowance(bundle, language),
        description: formatXof(bundle.priceXof, language),
      }));
    if (rows.length === 0) return { text: t.noBundles };
    if (rows.length > MAX_LIST_ROWS) {
      const shown = MAX_LIST_ROWS - 1;
      rows.splice(shown, Infinity, {
        id: `more ${phone} ${operator} ${skipped + shown}`,
        title: t.moreBundles,
      });
    }
    return {
      text: t.whichBundle(formatPhone(phone)),
      list: { label: t.seeBundles, rows },
    };
  }

  function followChoice(turn: Turn): Promise<Reply> | undefined {
    const [action, target = "", operator, ...rest] = turn.choice;
    if (action === "more")
      return listBundles(turn, target, operator, Number(rest[0]));
    if (action !== "bundle") return undefined;
    const bundleId = rest.join(" ");
    return offerPayment(turn, { kind: "data", target, operator, bundleId });
  }

  function followText(turn: Turn): Promise<Reply> | Reply | undefined {
    const { said, language } = turn;
    const t = chatTexts[language];
    if (said.command === "cancel") return { text: t.cancelled };
    if (said.kind === "electricity") return { text: t.electricityInApp };

    // Naming a product starts afresh, so nothing is carried over from a request left unfinished.
    const earlier = said.kind ? null : turn.draft;
    const namesNumber = said.phone ?? said.problem;
    const namesAmount = said.amount !== undefined || said.isAmountUnclear;
    if (!said.kind && !namesNumber && !(earlier && namesAmount))
      return undefined;

    const draft: Draft = {
      kind: said.kind ?? earlier?.kind ?? "airtime",
      phone: namesNumber ? said.phone : earlier?.phone,
      operator: said.operator ?? earlier?.operator,
      amount: namesAmount || said.problem ? said.amount : earlier?.amount,
    };
    const { kind, phone, operator, amount } = draft;
    if (!phone) {
      const text = [said.problem?.[language], t.whichNumber].join(" ").trim();
      return { text, draft };
    }
    if (kind === "data")
      return listBundles(turn, phone, operator ?? detectOperator(phone));
    const question = askForAmount("airtime", { ...said, amount }, language);
    return question
      ? { text: `${t.airtimeFor(formatPhone(phone))} ${question}`, draft }
      : offerPayment(turn, { kind, target: phone, operator, amount });
  }

  return (turn) =>
    turn.userId ? (followChoice(turn) ?? followText(turn)) : undefined;
}
