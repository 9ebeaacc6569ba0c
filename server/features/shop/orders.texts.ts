import type { Order } from "@/contract/api/orders.contract";
import type { PurchaseDescription } from "@/contract/api/purchases.contract";
import {
  defineTexts,
  inEachLanguage,
  type Language,
  type Localized,
} from "@/contract/language";
import { MAX_UNITS_PER_DROP } from "@/contract/rules/drops";
import { formatXof } from "@/contract/rules/money";
import { invalidField, Refusal } from "@/server/platform/refusal";
import type { Notice } from "../notifications/notifications.queries";
import type { NewOrder } from "./orders.queries";
import type { Offer } from "./stock.queries";

const texts = defineTexts({
  fr: {
    andMore: (count: number) =>
      ` et ${count} ${count > 1 ? "autres articles" : "autre article"}`,
    delivery: {
      abidjan: "Livraison à Abidjan",
      international: "Livraison internationale",
    },
    recipient: "Destinataire",
    shipped: "Commande expédiée",
    delivered: "Commande livrée",
    tracking: "Suivi :",
  },
  en: {
    andMore: (count) => ` and ${count} more`,
    delivery: {
      abidjan: "Delivery in Abidjan",
      international: "International delivery",
    },
    recipient: "Recipient",
    shipped: "Order shipped",
    delivered: "Order delivered",
    tracking: "Tracking:",
  },
});

function titleOf(
  [first, ...others]: Order["items"],
  language: Language,
): string {
  return `${first?.name}${others.length > 0 ? texts[language].andMore(others.length) : ""}`;
}

export function describeOrder({
  items,
  zone,
  address,
  deliveryFee,
}: NewOrder): Localized<PurchaseDescription> {
  return inEachLanguage((language) => {
    const t = texts[language];
    return {
      title: titleOf(items, language),
      detail: t.delivery[zone],
      lines: [
        {
          label: t.recipient,
          value: `${address.name}, ${address.commune ?? address.city}`,
        },
        ...items.map(({ name, size, qty, unitPrice }) => ({
          label: `${qty} × ${name} (${size})`,
          value: formatXof(qty * unitPrice, language),
        })),
        { label: t.delivery[zone], value: formatXof(deliveryFee, language) },
      ],
    };
  });
}

export function announceStep({
  items,
  status,
  tracking,
}: Order): Notice["text"] {
  return inEachLanguage((language) => {
    const [t, name] = [texts[language], titleOf(items, language)];
    return status === "shipped"
      ? { title: t.shipped, body: `${name}. ${t.tracking} ${tracking}` }
      : { title: t.delivered, body: name };
  });
}

const refuseLine = (index: number, code: string, text: Localized): Refusal =>
  new Refusal(409, code, text, { field: `items.${index}` });

export function unknownArticle(index: number, size: string): Refusal {
  return invalidField(`items.${index}`, {
    fr: `L’article n° ${index + 1} (taille ${size}) n’est pas en vente.`,
    en: `Item ${index + 1} (size ${size}) is not on sale.`,
  });
}

export function notOpenYet(index: number, { name }: Offer): Refusal {
  return refuseLine(index, "drop_not_open", {
    fr: `${name} : la vente n’a pas encore commencé.`,
    en: `${name} is not on sale yet.`,
  });
}

export function saleOver(index: number, { name, size }: Offer): Refusal {
  return refuseLine(index, "sale_over", {
    fr: `${name} (${size}) n’est plus en vente.`,
    en: `${name} (${size}) is no longer on sale.`,
  });
}

export function soldOut(
  index: number,
  { name, size }: Offer,
  left: number,
): Refusal {
  return refuseLine(
    index,
    "sold_out",
    left > 0
      ? {
          fr: `${name} : il n’en reste que ${left} en taille ${size}.`,
          en: `${name}: only ${left} left in size ${size}.`,
        }
      : {
          fr: `${name} : la taille ${size} est épuisée.`,
          en: `${name}: size ${size} is sold out.`,
        },
  );
}

export function stockJustMoved(): Refusal {
  return new Refusal(409, "sold_out", {
    fr: "Le stock vient de changer. Réessayez.",
    en: "The stock has just changed. Try again.",
  });
}

export function overDropLimit({ dropTitle }: Offer, bought: number): Refusal {
  return new Refusal(409, "drop_limit", {
    fr: `${dropTitle} : ${MAX_UNITS_PER_DROP} articles au plus par personne.${bought ? ` Vous en avez déjà acheté ${bought}.` : ""}`,
    en: `${dropTitle}: at most ${MAX_UNITS_PER_DROP} items per person.${bought ? ` You have already bought ${bought}.` : ""}`,
  });
}

export function countryNotServed(): Refusal {
  return invalidField("address.country", {
    fr: "Nous ne livrons pas encore dans ce pays.",
    en: "We do not deliver to this country yet.",
  });
}

const STANDINGS: Record<Order["status"], Localized> = {
  pending_payment: { fr: "n’est pas encore payée", en: "is not paid yet" },
  paid: { fr: "n’est pas encore expédiée", en: "has not shipped yet" },
  shipped: { fr: "a déjà été expédiée", en: "has already shipped" },
  delivered: { fr: "a déjà été livrée", en: "has already been delivered" },
  cancelled: { fr: "a été annulée", en: "was cancelled" },
};

export function wrongStep(status: Order["status"]): Refusal {
  return new Refusal(409, `order_${status}`, {
    fr: `Impossible : cette commande ${STANDINGS[status].fr}.`,
    en: `This cannot be done: the order ${STANDINGS[status].en}.`,
  });
}
