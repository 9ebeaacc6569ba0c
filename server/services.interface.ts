import type { Router } from "express";
import type { Logger } from "pino";
import type { FlightSupplier } from "./features/flights/flight-supplier.interface";
import type { MediaStore } from "./features/media/media-store.interface";
import type { EsimSupplier } from "./features/esims/esim-supplier.interface";
import type { PushSender } from "./features/notifications/push-sender.interface";
import type { PaymentProviders } from "./features/payments/payment-provider.interface";
import type { CalendarDownloader } from "./features/calendars/calendar-downloader.interface";
import type { PayoutSenders } from "./features/payouts/payout-sender.interface";
import type { TopUpSupplier } from "./features/topups/topup-supplier.interface";
import type { WhatsAppGateway } from "./features/whatsapp/whatsapp-gateway.interface";
import type { Clock } from "./platform/clock";
import type { Mailer, SmsSender } from "./platform/messaging.interface";
import type { Settings } from "./platform/platform.interface";

/** Everything outside the server. What is left out is shown as unavailable and takes no money. */
export interface Services {
  settings: Settings;
  log: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  sms?: SmsSender;
  push?: PushSender;
  whatsApp?: WhatsAppGateway;
  paymentProviders: PaymentProviders;
  payoutSenders?: PayoutSenders;
  downloadCalendar?: CalendarDownloader;
  flightSupplier?: FlightSupplier;
  topUpSupplier?: TopUpSupplier;
  esimSupplier?: EsimSupplier;
  /** Served after the features' own pages, such as the built web app. */
  pages?: Router;
}
