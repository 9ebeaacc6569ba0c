import type { LivedInAccount } from "./lived-in-account";
import { NAMES } from "./lived-in-names";

/** Where to go and, on a screen that has data, something of it that reads the same in both languages. */
type Stop = [url: string, shows?: string | RegExp];

/** Every route file in app/, with an address at which the lived-in account finds it filled. */
export const ROUTES: Record<
  string,
  (records: LivedInAccount["records"]) => Stop
> = {
  "auth/sign-in": () => ["/auth/sign-in"],
  "auth/welcome": () => ["/auth/welcome"],

  "(tabs)/index": () => ["/", NAMES.relative],
  "(tabs)/wallet": () => ["/wallet", /\+875.000/],
  "(tabs)/account": () => ["/account", NAMES.user],
  "+not-found": () => ["/nowhere"],
  inbox: () => ["/inbox", NAMES.relative],
  topups: () => ["/topups", "Maman"],
  "wallet/load": () => ["/wallet/load"],
  "checkout/[purpose]/[id]": (r) => [`/checkout/topup/${r.unpaid}`, /5.000/],
  "receipts/[id]": (r) => [`/receipts/${r.topUp}`, /25.000/],
  "receipts/index": () => ["/receipts", /25.000/],
  activity: () => ["/activity", /25.000/],
  "help/[id]": (r) => [`/help/${r.topUp}`, NAMES.question],

  "family/index": () => ["/family", NAMES.relative],
  "family/[id]": (r) => [`/family/${r.relative}`, NAMES.relative],
  "family/requests/[id]": (r) => [`/family/requests/${r.request}`, /1.000/],
  "family/repeat/[id]": (r) => [`/family/repeat/${r.topUp}`, /25.000/],

  "shop/product/[id]": (r) => [`/shop/product/${r.product}`, r.productName],
  "shop/index": (r) => ["/shop", r.productName],
  "shop/cart": () => ["/shop/cart"],
  "orders/[id]": (r) => [`/orders/${r.order}`, r.productName],
  "orders/index": (r) => ["/orders", r.productName],

  "stays/index": (r) => ["/stays?city=Abidjan", r.homeTitle],
  "stays/[id]": (r) => [`/stays/${r.home}`, r.homeTitle],
  "flights/index": () => ["/flights", "ABJ"],
  "flights/offers": (r) => [
    `/flights/offers?${new URLSearchParams(r.search)}`,
    "Air France",
  ],
  "flights/passengers": (r) => [
    `/flights/passengers?offerId=${encodeURIComponent(r.offer)}`,
    "ABJ",
  ],
  "flights/travellers": () => ["/flights/travellers", /guessan/i],
  "esims/store/index": () => ["/esims/store", "France"],
  "esims/store/[country]": () => ["/esims/store/CI", /\d\sG[oB]/],
  "esims/[id]": (r) => [`/esims/${r.esim}`, "Ivoire"],
  "esims/index": () => ["/esims", "Ivoire"],
  "trips/flight/[id]": (r) => [`/trips/flight/${r.flight}`, r.pnr],
  "trips/stay/[id]": (r) => [`/trips/stay/${r.stay}`, r.homeTitle],
  "(tabs)/trips": (r) => ["/trips", r.homeTitle],

  "(tabs)/messages": () => ["/messages", NAMES.message],
  "messages/[id]": (r) => [`/messages/${r.thread}`, NAMES.message],
  "reports/[id]": (r) => [`/reports/${r.report}`],

  "settings/index": () => ["/settings"],
  "settings/profile": () => ["/settings/profile", "France"],
  "settings/phone": () => ["/settings/phone", "+225"],
  "settings/email": () => ["/settings/email"],
  "settings/notifications": () => ["/settings/notifications"],
  "settings/whatsapp": () => ["/settings/whatsapp"],
  "settings/blocked": () => ["/settings/blocked", "Brice"],
  "settings/data": () => ["/settings/data"],
  "settings/delete": () => ["/settings/delete"],

  "host/index": () => ["/host", NAMES.home],
  "host/payouts": () => ["/host/payouts", "Orange Money"],
  "host/bookings/[id]": (r) => [
    `/host/bookings/${r.hostBooking}`,
    "Jean-Baptiste",
  ],
  "host/properties/new": () => ["/host/properties/new"],
  "host/properties/[id]/index": (r) => [
    `/host/properties/${r.ownHome}`,
    NAMES.home,
  ],
  "host/properties/[id]/edit": (r) => [`/host/properties/${r.ownHome}/edit`],
  "host/properties/[id]/calendar": (r) => [
    `/host/properties/${r.ownHome}/calendar`,
    "185",
  ],
  "host/properties/[id]/sync": (r) => [
    `/host/properties/${r.ownHome}/sync`,
    NAMES.calendar,
  ],

  "(admin)/admin/index": () => ["/admin"],
  "(admin)/admin/desk/index": () => ["/admin/desk"],
  "(admin)/admin/desk/questions": () => ["/admin/desk/questions", NAMES.user],
  "(admin)/admin/desk/stuck": () => ["/admin/desk/stuck", NAMES.guest],
  "(admin)/admin/desk/refunds": () => ["/admin/desk/refunds", /5.044/],
  "(admin)/admin/desk/payouts": () => ["/admin/desk/payouts", NAMES.user],
  "(admin)/admin/desk/debts": () => ["/admin/desk/debts", /12.500/],
  "(admin)/admin/desk/books": () => ["/admin/desk/books"],
  "(admin)/admin/desk/purchases/[id]": (r) => [
    `/admin/desk/purchases/${r.topUp}`,
    NAMES.question,
  ],
  "(admin)/admin/drops/index": () => ["/admin/drops"],
  "(admin)/admin/drops/[id]": (r) => [`/admin/drops/${r.drop}`, r.productName],
  "(admin)/admin/orders": (r) => ["/admin/orders", r.productName],
  "(admin)/admin/zones": () => ["/admin/zones", "Union européenne"],
  "(admin)/admin/properties/index": () => ["/admin/properties"],
  "(admin)/admin/properties/[id]": (r) => [
    `/admin/properties/${r.ownHome}`,
    NAMES.home,
  ],
  "(admin)/admin/reports/index": () => ["/admin/reports", NAMES.pest],
  "(admin)/admin/reports/[id]": (r) => [
    `/admin/reports/${r.report}`,
    NAMES.pest,
  ],
};

export const isBeforeSignIn = (file: string) => file.startsWith("auth/");

/** Words that only a program should see: a missing value, a status, a timestamp, or an id that is not part of a link or a provider's reference. */
export const RAW_VALUE =
  /\b(undefined|null|NaN|Invalid Date)\b|\[object |(?<![-/])[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-|(?<!\S)[a-z]+(_[a-z]+)+(?!\S)|\d{4}-\d\d-\d\d|^(pending|paid|sending|delivered|failed|refunded|confirmed|cancelled|verified|shipped|active|open)$/;
