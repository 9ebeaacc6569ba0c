import {
  paymentEndpoints,
  PROVIDER_METHODS,
} from "@/contract/api/payments.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { ownedBy } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import type { PaymentProviders } from "./payment-provider.interface";
import { paymentJobs } from "./payments.jobs";
import { findPayment } from "./payments.queries";
import { paymentWebhooks } from "./payments.webhooks";
import { expectsLateMoney, sumRefundsDue } from "./refunds.queries";
import { returnPage } from "./return-page";
import type { Settlement } from "./settlement.interface";

export function paymentsFeature(
  platform: Platform,
  providers: PaymentProviders,
  settlement: Settlement,
): Feature {
  const refundedByHand = PROVIDER_METHODS.filter(
    (method) => !providers[method]?.refund,
  );
  return {
    routes: [
      route(paymentEndpoints.get, async ({ user, input }) =>
        ownedBy(user.id, await findPayment(platform.db, input.id)),
      ),
    ],
    webhooks: paymentWebhooks(platform, providers, settlement),
    pages: returnPage(),
    ...paymentJobs(platform, providers, settlement),
    account: {
      owed: sumRefundsDue,
      isBusy: (tx, userId) => expectsLateMoney(tx, userId, refundedByHand),
    },
  };
}
