import { addMinutes } from "date-fns/addMinutes";
import type { ProviderMethod } from "@/contract/api/payments.contract";
import {
  LINK_CODE_MINUTES,
  whatsAppEndpoints,
} from "@/contract/api/whatsapp.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { available } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import type { TopUps } from "../topups/topups.service";
import { newInvitation } from "./chat-codes";
import { sendChatReceipt } from "./chat-receipts";
import { linkingResponder } from "./linking.responder";
import {
  deleteLink,
  deleteLinkAndChat,
  findLink,
  saveLinkCode,
} from "./links.queries";
import { deleteOutgoing } from "./outbox.queries";
import type { Channels } from "./outbox.service";
import { paymentPageRoutes } from "./payment-page.routes";
import type { Responder } from "./responder.interface";
import { topUpResponder } from "./topups.responder";
import { whatsAppJobs } from "./whatsapp.jobs";
import { whatsAppWebhooks } from "./whatsapp.webhooks";

interface Needs {
  purchases: Purchases;
  topUps: TopUps | undefined;
  providerMethods: ProviderMethod[];
  /** Other features' parts in the conversation. They are heard first. */
  responders: Responder[];
}

export function whatsAppFeature(
  platform: Platform,
  channels: Channels,
  { purchases, topUps, providerMethods, responders }: Needs,
): Feature {
  const { db, clock, digest } = platform;
  const gateway =
    topUps && providerMethods.length > 0 ? channels.whatsApp : undefined;
  purchases.onOutcome("topup", sendChatReceipt);

  return {
    offers: gateway && "whatsapp",
    routes: [
      route(whatsAppEndpoints.status, async ({ user }) => ({
        number: available(gateway).number,
        link: (await findLink(db, user.id)) ?? null,
      })),
      route(whatsAppEndpoints.invite, async ({ user }) => {
        const invitation = newInvitation(available(gateway).number);
        const expiresAt = addMinutes(clock.now(), LINK_CODE_MINUTES);
        await saveLinkCode(db, user.id, digest(invitation.code), expiresAt);
        return invitation;
      }),
      route(whatsAppEndpoints.unlink, ({ user }) =>
        db.transaction((tx) => deleteLink(tx, user.id)),
      ),
    ],
    webhooks: gateway && whatsAppWebhooks(platform, gateway),
    pages: gateway && paymentPageRoutes(platform, purchases, providerMethods),
    ...whatsAppJobs(platform, channels, [
      ...responders,
      linkingResponder(platform),
      ...(topUps ? [topUpResponder(platform, topUps)] : []),
    ]),
    account: { close: deleteLinkAndChat, erase: deleteOutgoing },
  };
}
