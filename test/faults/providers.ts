import {
  sendWebhook,
  type CheckoutRecord,
} from "@/dev/server/stand-ins/payment-provider";
import { Records } from "@/dev/server/stand-ins/records";
import type { Database } from "@/server/platform/database";
import { deliver } from "../support/loopback/loopback-server";
import { startOrangeMoney } from "../support/loopback/orange-money";
import { OUTAGES } from "../support/loopback/outages";
import { startWave } from "../support/loopback/wave";
import type { Dice } from "./dice";

// A timeout would hold the run for 12 real seconds, and ends as a cut connection does.
const QUICK_OUTAGES = OUTAGES.map(([, fault]) => fault).filter(
  ({ hang }) => !hang,
);

/** Wave, Orange Money and the card stand-in, whose books outlive the server processes. */
export async function startProviders(db: Database, clock, dice: Dice) {
  const [wave, orange] = [
    await startWave({ clock }),
    await startOrangeMoney({ clock }),
  ];
  const cards = new Records<CheckoutRecord>(db, "checkouts");

  wave.pickFault = orange.pickFault = () => ({
    after: dice.percent(50),
    ...(dice.percent(12)
      ? dice.oneOf(QUICK_OUTAGES)
      : { delayMs: dice.between(0, 60) }),
  });

  return {
    wave,
    orange,

    /** The payer's answer on the provider's page. Gives a way to send the webhook that follows, if one does. */
    async answer({ method, providerRef, amount }, answer: "pay" | "decline") {
      if (method !== "card") {
        const webhook = (method === "wave" ? wave : orange)[answer](
          providerRef,
        );
        return (
          webhook && ((port) => deliver(`http://127.0.0.1:${port}`, webhook))
        );
      }
      const { status } = await cards.setOnce(providerRef, {
        amount,
        status: answer === "pay" ? "paid" : "failed",
      });
      return (port) =>
        sendWebhook(port, method, {
          providerRef,
          status,
          amount,
          currency: "XOF",
        });
    },

    /** All the money that was taken from payers. */
    takings: async () => [
      ...[...wave.sessions.values()]
        .filter((session) => session.payment_status === "succeeded")
        .map(({ id, amount }) => ({
          ref: id,
          amount: Number(amount),
          isRefunded: wave.refunded.has(id),
        })),
      ...[...orange.orders.values()]
        .filter(({ status }) => status === "SUCCESS")
        .map((order) => ({
          ref: order.order_id,
          amount: order.amount,
          isRefunded: false,
        })),
      ...(await cards.list())
        .filter(({ value }) => value.status !== "failed")
        .map(({ key, value }) => ({
          ref: key,
          amount: value.amount,
          isRefunded: value.status === "refunded",
        })),
    ],

    close() {
      wave.close();
      orange.close();
    },
  };
}
