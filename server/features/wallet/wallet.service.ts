import { MAX_BALANCE_XOF } from "@/contract/api/wallet.contract";
import { formatXof } from "@/contract/rules/money";
import { Refusal } from "@/server/platform/refusal";
import { moveMoney } from "../ledger/ledger.queries";
import type { Product, Reservation } from "../purchases/product.interface";
import { lockOtherUnpaid } from "../purchases/purchases.queries";
import { getUser } from "../users/users.queries";

function overCeiling(room: number): Refusal {
  return new Refusal(
    422,
    "balance_ceiling",
    {
      fr: `Le solde est limité à ${formatXof(MAX_BALANCE_XOF, "fr")}, rechargements en attente compris. Vous pouvez ajouter ${formatXof(room, "fr")}.`,
      en: `The balance is limited to ${formatXof(MAX_BALANCE_XOF, "en")}, pending loads included. You can add ${formatXof(room, "en")}.`,
    },
    { field: "amount" },
  );
}

export function priceLoad(amount: number): Reservation {
  return {
    amount,
    description: {
      fr: {
        title: "Rechargement du solde",
        detail: "Portefeuille Somogo",
        lines: [],
      },
      en: { title: "Balance top-up", detail: "Somogo wallet", lines: [] },
    },
    async hold(tx, purchase) {
      // With the pending loads locked, none can move into the balance between the two readings.
      const pending = await lockOtherUnpaid(tx, purchase, "wallet");
      const { balanceXof } = await getUser(tx, purchase.userId);
      const room = pending.reduce(
        (left, load) => left - load.amount,
        MAX_BALANCE_XOF - balanceXof,
      );
      if (amount > room) throw overCeiling(Math.max(0, room));
    },
  };
}

export const balanceLoad: Product = {
  deliveredTitle: { fr: "Solde rechargé", en: "Balance topped up" },
  // Refunding a load would be a cash-out, of money that may be spent already.
  isFinal: true,
  repeat: ({ amount }) => priceLoad(amount),
  confirm: (tx, { id, userId, amount }) =>
    moveMoney(tx, {
      kind: "load",
      sourceId: id,
      purchaseId: id,
      from: "sales:wallet",
      to: { walletOf: userId },
      amount,
    }),
};
