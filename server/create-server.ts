import path from "node:path";
import { PROVIDER_METHODS } from "@/contract/api/payments.contract";
import { authFeature } from "./features/auth/auth.routes";
import { createCodes } from "./features/auth/codes.service";
import { createSessions } from "./features/auth/sessions.service";
import { messageReports, userReports } from "./features/chat/chat-reports";
import { chatFeature } from "./features/chat/chat.routes";
import { esimsFeature } from "./features/esims/esims.routes";
import { deletionFeature } from "./features/deletion/deletion.routes";
import { deskFeature } from "./features/desk/desk.routes";
import { familyFeature } from "./features/family/family.routes";
import { relativeResponder } from "./features/family/relatives.responder";
import { flightsFeature } from "./features/flights/flights.routes";
import { travellersFeature } from "./features/flights/travellers.routes";
import { mediaFeature } from "./features/media/media.routes";
import { moderationFeature } from "./features/moderation/moderation.routes";
import { notificationsFeature } from "./features/notifications/notifications.routes";
import { paymentsFeature } from "./features/payments/payments.routes";
import { purchasesFeature } from "./features/purchases/purchases.routes";
import { Purchases } from "./features/purchases/purchases.service";
import { shopFeature } from "./features/shop/shop.routes";
import { calendarsFeature } from "./features/calendars/calendars.routes";
import { calendarSyncFeature } from "./features/calendars/sync.routes";
import { payoutsFeature } from "./features/payouts/payouts.routes";
import { propertiesFeature } from "./features/properties/properties.routes";
import { propertyReports } from "./features/properties/property-reports";
import type { TakeDownListener } from "./features/properties/verification.service";
import { withdrawHolds } from "./features/stays/holds.service";
import { staysFeature } from "./features/stays/stays.routes";
import { systemFeature } from "./features/system/system.routes";
import { topUpsFeature } from "./features/topups/topups.routes";
import { createTopUps } from "./features/topups/topups.service";
import { usersFeature } from "./features/users/users.routes";
import { walletFeature } from "./features/wallet/wallet.routes";
import { whatsAppFeature } from "./features/whatsapp/whatsapp.routes";
import { migrate } from "./platform/migrate";
import type { Feature } from "./platform/platform.interface";
import { assembleServer, openPlatform, type Server } from "./platform/server";
import type { Services } from "./services.interface";

export async function createServer(services: Services): Promise<Server> {
  const { settings, clock, log, paymentProviders, topUpSupplier } = services;
  await migrate(settings.databaseUrl, path.join(__dirname, "migrations"), log);
  const platform = await openPlatform(settings, clock, log);

  const providerMethods = PROVIDER_METHODS.filter(
    (method) => paymentProviders[method],
  );
  const codes = createCodes(platform, services.mailer, services.sms);
  const sessions = createSessions(platform);
  const purchases = new Purchases(platform, paymentProviders);
  const topUps =
    topUpSupplier && createTopUps(platform, purchases, topUpSupplier);
  const onTakeDown: TakeDownListener = (tx, propertyId) =>
    withdrawHolds(purchases, tx, { propertyId });

  const features: Feature[] = [
    usersFeature(platform),
    authFeature(platform, codes, sessions),
    notificationsFeature(platform, services.push),
    mediaFeature(platform, services.mediaStore),
    paymentsFeature(platform, paymentProviders, purchases),
    purchasesFeature(platform, purchases),
    walletFeature(platform, purchases, providerMethods.length > 0),
    flightsFeature(platform, purchases, services.flightSupplier),
    travellersFeature(platform),
    propertiesFeature(platform, onTakeDown),
    calendarsFeature(platform),
    calendarSyncFeature(platform, services.downloadCalendar),
    payoutsFeature(platform, codes, services.payoutSenders),
    staysFeature(platform, purchases),
    shopFeature(platform, purchases),
    topUpsFeature(platform, topUps),
    whatsAppFeature(platform, services, {
      purchases,
      topUps,
      providerMethods,
      responders: [relativeResponder(platform)],
    }),
    familyFeature(platform, purchases, topUps, services.whatsApp?.number),
    esimsFeature(platform, purchases, services.esimSupplier),
    chatFeature(platform),
    moderationFeature(
      platform,
      {
        message: messageReports(platform),
        property: propertyReports(platform, onTakeDown),
        user: userReports,
      },
      (tx, hostId) => withdrawHolds(purchases, tx, { hostId }),
    ),
    deskFeature(platform, purchases, paymentProviders),
  ];

  return assembleServer(platform, sessions.authenticate, [
    ...features,
    deletionFeature(platform, purchases, features),
    systemFeature(platform, {
      services: features.flatMap((feature) => feature.offers ?? []),
      paymentMethods: [...providerMethods, "balance"],
      signInMethods: services.sms ? ["phone", "email"] : ["email"],
    }),
    { pages: services.pages },
  ]);
}
