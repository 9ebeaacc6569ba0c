import type {
  BillAccount,
  TopUp,
  TopUpCatalogue,
  TopUpOperator,
  TopUpRequest,
} from "@/contract/api/topups.contract";
import { detectOperator } from "@/contract/rules/phone";
import { askOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { found, invalidField } from "@/server/platform/refusal";
import type {
  DeliveryOutcome,
  Reservation,
} from "../purchases/product.interface";
import type { PurchaseRow } from "../purchases/purchases.queries";
import type { Buyer, Purchases } from "../purchases/purchases.service";
import { priceChanged } from "../purchases/purchases.texts";
import type { TopUpResult, TopUpSupplier } from "./topup-supplier.interface";
import { findTopUp, insertTopUp } from "./topups.queries";
import { describeTopUp, withEnergy } from "./topups.texts";

type Recipient = Pick<TopUpRequest, "kind" | "target" | "operator">;

export interface TopUps {
  catalogue(): Promise<TopUpCatalogue>;
  lookUp(recipient: Recipient): Promise<BillAccount>;
  reserve(
    buyer: Buyer,
    request: TopUpRequest,
    channel: TopUp["channel"],
  ): Promise<TopUp>;
}

function chooseOperator(
  { operators }: TopUpCatalogue,
  { kind, target, operator }: Recipient,
): TopUpOperator {
  const candidates = operators.filter(({ kinds }) => kinds.includes(kind));
  const wanted =
    operator ||
    (kind === "electricity" ? candidates[0]?.id : detectOperator(target));
  const chosen = candidates.find(
    ({ id, name }) => id === wanted || name.toLowerCase() === wanted,
  );
  if (chosen) return chosen;
  const names = candidates.map(({ name }) => name).join(", ");
  throw invalidField("operator", {
    fr: `Choisissez parmi : ${names}.`,
    en: `Choose one of: ${names}.`,
  });
}

function toOutcome(
  purchase: PurchaseRow,
  result: TopUpResult,
): DeliveryOutcome {
  if (result.status !== "delivered" || result.kwh === undefined) return result;
  return {
    ...result,
    description: withEnergy(purchase.description, result.kwh),
  };
}

export function createTopUps(
  { db, log }: Platform,
  purchases: Purchases,
  supplier: TopUpSupplier,
): TopUps {
  const catalogue = (): Promise<TopUpCatalogue> =>
    askOutside(log, "reading the top-up catalogue", (signal) =>
      supplier.catalogue(signal),
    );

  async function findAccount(
    { kind, target }: Recipient,
    operator: TopUpOperator,
  ): Promise<BillAccount> {
    const account = await askOutside(
      log,
      "looking up a bill account",
      (signal) =>
        supplier.lookUp({ kind, target, operator: operator.id }, signal),
    );
    if (account) return account;
    throw invalidField("target", {
      fr: `${operator.name} ne connaît pas ce numéro. Vérifiez chaque chiffre.`,
      en: `${operator.name} does not know this number. Check each digit.`,
    });
  }

  async function price(
    request: TopUpRequest,
    channel: TopUp["channel"],
  ): Promise<Reservation> {
    const { kind, target } = request;
    const offer = await catalogue();
    const operator = chooseOperator(offer, request);
    const bundle =
      kind === "data"
        ? offer.bundles.find(
            (candidate) =>
              candidate.id === request.bundleId &&
              candidate.operator === operator.id,
          )
        : undefined;
    const amount = kind === "data" ? bundle?.priceXof : request.amount;
    if (amount === undefined) {
      throw invalidField("bundleId", {
        fr: `Ce forfait n’est pas proposé par ${operator.name}.`,
        en: `${operator.name} does not offer this bundle.`,
      });
    }
    if (amount !== (request.amount ?? amount)) throw priceChanged(amount);
    const account =
      kind === "electricity" || kind === "bill"
        ? await findAccount(request, operator)
        : undefined;

    return {
      amount,
      description: describeTopUp({
        kind,
        target,
        operatorName: operator.name,
        holder: account?.holder,
        bundle,
      }),
      quiet: channel === "whatsapp",
      hold: (tx, { id }) =>
        insertTopUp(tx, id, {
          kind,
          target,
          operator: operator.id,
          bundleId: bundle?.id ?? null,
          channel,
        }),
    };
  }

  purchases.sell("topup", {
    deliveredTitle: { fr: "Opération réussie", en: "Operation successful" },
    async repeat({ id }) {
      const { kind, target, operator, amount, bundleId } = found(
        await findTopUp(db, id),
      );
      return price(
        {
          kind,
          target,
          operator,
          ...(bundleId ? { bundleId, amount: undefined } : { amount }),
        },
        "app",
      );
    },
    fulfilment: {
      async send(purchase, signal) {
        const { kind, operator, target, amount, bundleId } = found(
          await findTopUp(db, purchase.id),
        );
        const order = {
          reference: purchase.id,
          kind,
          operator,
          target,
          amount,
          bundleId,
        };
        return toOutcome(purchase, await supplier.send(order, signal));
      },
      check: async (purchase, signal) =>
        toOutcome(purchase, await supplier.check(purchase.id, signal)),
    },
  });

  return {
    catalogue,
    lookUp: async (recipient) =>
      findAccount(recipient, chooseOperator(await catalogue(), recipient)),
    async reserve(buyer, request, channel) {
      const id = await purchases.reserve(buyer, "topup", () =>
        price(request, channel),
      );
      return found(await findTopUp(db, id));
    },
  };
}
