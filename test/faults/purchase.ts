import {
  REFUSED_SURNAME,
  TIMEOUT_SURNAME,
} from "@/dev/server/stand-ins/flight-supplier";
import { times } from "../support/api-client";
import { line, TO_COCODY } from "../support/shop";
import type { Dice } from "./dice";
import {
  PURCHASES_PER_DROP,
  PURCHASES_PER_HOME,
  PURCHASES_PER_LEAVER,
} from "./town";

const MIX = {
  topup: 30,
  order: 18,
  stay: 16,
  wallet: 14,
  esim: 12,
  flight: 10,
};
/** Each drop opens with a rush, so that orders meet on its last units. */
const RUSH_LENGTH = 16;
const METHODS = { wave: 35, orange_money: 20, card: 20, balance: 25 };

/** The path and the body that reserve each kind of thing. */
const WISHES = {
  topup: (dice: Dice) => [
    "/topups",
    {
      ...dice.oneOf([
        { kind: "airtime", target: "0700000000" },
        { kind: "electricity", target: "42000000010" },
      ]),
      // The stand-in refuses an amount that ends in 44, and times out on 55.
      amount:
        dice.between(10, 300) * 100 +
        Number(dice.weighted({ 0: 84, 44: 8, 55: 8 })),
    },
  ],
  wallet: (dice: Dice) => [
    "/wallet/loads",
    { amount: dice.between(5, 150) * 1000 },
  ],
  order(dice: Dice, { drops }, index: number) {
    const { products } = drops[Math.floor(index / PURCHASES_PER_DROP)];
    const chosen = dice.oneOf([[0], [1], [0, 1], [1, 0]]);
    const items = chosen.map((place) =>
      line(
        products[place],
        dice.between(1, 3 - chosen.length),
        dice.oneOf(["M", "L"]),
      ),
    );
    return ["/orders", { ...TO_COCODY, items }];
  },
  stay(dice: Dice, { homes, nights }, index: number) {
    const first = dice.between(0, nights.length - 4);
    return [
      "/stay-bookings",
      {
        propertyId: homes[Math.floor(index / PURCHASES_PER_HOME)].id,
        checkIn: nights[first],
        checkOut: nights[first + dice.between(1, 3)],
        guests: 1,
        rulesAccepted: true,
      },
    ];
  },
  esim(dice: Dice, { plans }) {
    const { country, id } = dice.oneOf(plans);
    return ["/esims", { country, planId: id }];
  },
  flight(dice: Dice, { offer, passenger }) {
    const surname = dice.weighted({
      KONE: 80,
      [REFUSED_SURNAME]: 10,
      [TIMEOUT_SURNAME]: 10,
    });
    return [
      "/flight-bookings",
      {
        offerId: offer.id,
        total: offer.total,
        passengers: [{ ...passenger, surname }],
      },
    ];
  },
};

/** One buyer tries to buy one thing. Gives the purchase's id, or nothing if it could not be reserved. */
export async function tryPurchase(
  { town, people, providers, post },
  dice: Dice,
  index: number,
) {
  const leaver = people.leavers[index / PURCHASES_PER_LEAVER];
  const buyer = leaver ?? dice.oneOf(people.buyers);
  const isRush = index % PURCHASES_PER_DROP < RUSH_LENGTH;
  const purpose = isRush && dice.percent(80) ? "order" : dice.weighted(MIX);
  const [path, wish] = WISHES[purpose](dice, town, index);

  /** Sometimes with a double tap, which reaches both processes at once. */
  async function write(to: string, body: object) {
    const key = `${index}-${dice.between(0, 2 ** 31)}`;
    const replies = await times(dice.percent(10) ? 2 : 1, () =>
      buyer("POST", to, body, key),
    );
    return replies.find(({ status }) => status === 200)?.body;
  }

  const reserved = await write(path, wish);
  if (!reserved) return undefined;
  const { id } = reserved;

  const startPayment = () =>
    write("/payments", {
      purpose,
      targetId: id,
      method: dice.weighted(METHODS),
      amount: reserved.total ?? reserved.amount,
    });

  async function answer(payment, choice: "pay" | "decline") {
    const send =
      payment?.checkoutUrl && (await providers.answer(payment, choice));
    // Orange Money is not known to repeat a notification.
    if (send)
      await post.carry(dice, send, payment.method === "orange_money" ? 1 : 3);
  }

  const payment = await startPayment();
  const pay = () => answer(payment, "pay");
  const habits = {
    pays: pay,
    walksAway: () => null,
    isDeclined: () => answer(payment, "decline"),
    paysOnSecondTry: () => Promise.all([answer(payment, "decline"), pay()]),
    paysAtTheDeadline: () => post.later(dice.between(14, 16), pay),
    paysWhileGivingUp: () =>
      Promise.all([buyer("POST", `/purchases/${id}/abandon`), pay()]),
    async paysByTwoMethods() {
      const other = await startPayment();
      await Promise.all([
        pay(),
        other?.id !== payment?.id && answer(other, "pay"),
      ]);
    },
  };
  await habits[
    dice.weighted({
      pays: 66,
      walksAway: 5,
      isDeclined: 5,
      paysOnSecondTry: 6,
      paysAtTheDeadline: 5,
      paysWhileGivingUp: 5,
      paysByTwoMethods: 8,
    })
  ]();

  const desk = (action: string) =>
    people.staff("POST", `/admin/desk/purchases/${id}/${action}`);
  const isReturnable = purpose === "order" || purpose === "stay";
  await Promise.all([
    isReturnable && dice.percent(20) && buyer("POST", `${path}/${id}/cancel`),
    isReturnable && dice.percent(15) && desk("refund"),
    dice.percent(10) && desk("recheck"),
    leaver?.("DELETE", "/me", { confirmation: "SUPPRIMER" }),
  ]);
  return id;
}
