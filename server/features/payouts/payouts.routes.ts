import type { Request } from "express";
import {
  payoutEndpoints,
  type PayoutAccount,
} from "@/contract/api/payouts.contract";
import { PAYOUTS_ROUTE } from "@/contract/rules/stay-routes";
import { enqueueClaimed, handleJob } from "@/server/platform/jobs";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import { requesterOf, type Challenge, type Codes } from "../auth/codes.service";
import { notify } from "../notifications/notifications.service";
import { getUser } from "../users/users.queries";
import type { PayoutSenders } from "./payout-sender.interface";
import {
  claimDuePayouts,
  forgetPayoutNumbers,
  getEarnings,
  listPayouts,
  saveAccount,
  wakePayouts,
} from "./payouts.queries";
import { retryPayout, sendPayout, sendPayoutJob } from "./payouts.service";
import { accountChangedNotice } from "./payouts.texts";

export function payoutsFeature(
  platform: Platform,
  codes: Codes,
  senders: PayoutSenders = {},
): Feature {
  const { db } = platform;

  /** The code goes to the account's owner, and confirms this one number. */
  async function challengeFor(call: {
    user: { id: string };
    input: PayoutAccount;
    request: Request;
  }): Promise<Challenge> {
    const { phone, email } = await getUser(db, call.user.id);
    return {
      purpose: `payouts to ${call.input.method} ${call.input.phone}`,
      identifier: phone ?? email ?? "",
      requester: requesterOf(call.request),
    };
  }

  return {
    routes: [
      route(payoutEndpoints.earnings, ({ user }) => getEarnings(db, user.id)),
      route(payoutEndpoints.list, ({ user, input }) =>
        listPayouts(db, user.id, input),
      ),
      route(payoutEndpoints.retry, ({ user, input }) =>
        db.transaction((tx) => retryPayout(tx, input.id, user.id)),
      ),
      route(payoutEndpoints.sendCode, async (call) => {
        const challenge = await challengeFor(call);
        return {
          ...(await codes.send(challenge, call.language)),
          sentTo: challenge.identifier,
        };
      }),
      route(payoutEndpoints.saveAccount, async (call) => {
        const { user, input } = call;
        await codes.redeem(await challengeFor(call), input.code);
        return db.transaction((tx) => {
          saveAccount(tx, user.id, input);
          notify(platform, tx, {
            userId: user.id,
            topic: "account",
            text: accountChangedNotice(input),
            route: PAYOUTS_ROUTE,
          });
          return getEarnings(tx, user.id);
        });
      }),
    ],
    jobs: [
      handleJob(sendPayoutJob, ({ id }) => sendPayout(platform, senders, id)),
    ],
    sweeps: [
      {
        name: "due payouts",
        everySeconds: 30,
        run: () => enqueueClaimed(db, sendPayoutJob, claimDuePayouts),
      },
    ],
    account: {
      owed: async (tx, userId) => ({
        kind: "payout",
        amount: (await getEarnings(tx, userId)).upcomingXof,
      }),
      isBusy: async (tx, userId) =>
        (await getEarnings(tx, userId)).upcomingXof > 0,
      close: wakePayouts,
      erase: forgetPayoutNumbers,
    },
  };
}
