import type { Purpose } from "../api/payments.contract";

/** The sections that a notification may open. */
const SECTIONS = [
  "admin",
  "checkout",
  "esims",
  "family",
  "help",
  "host",
  "messages",
  "orders",
  "receipts",
  "settings",
  "shop",
  "stays",
  "topups",
  "trips",
  "wallet",
];
const KNOWN_ROUTE = new RegExp(`^/(${SECTIONS.join("|")})(/[\\w-]+)*$`);

export function isNotificationRoute(route: unknown): route is string {
  return typeof route === "string" && KNOWN_ROUTE.test(route);
}

export function checkoutRoute(purpose: Purpose, targetId: string): string {
  return `/checkout/${purpose}/${targetId}`;
}

/** Any purchase's timeline and, once it is delivered, its receipt. */
export function receiptRoute(purchaseId: string): string {
  return `/receipts/${purchaseId}`;
}

export function helpRoute(purchaseId: string): string {
  return `/help/${purchaseId}`;
}

export function threadRoute(conversationId: string): string {
  return `/messages/${conversationId}`;
}

const PRODUCT_SECTIONS: Record<Purpose, string> = {
  order: "/orders",
  stay: "/trips/stay",
  flight: "/trips/flight",
  esim: "/esims",
  topup: "/receipts",
  wallet: "/receipts",
};

/** The screen that shows what was bought. */
export function productRoute(purpose: Purpose, targetId: string): string {
  return `${PRODUCT_SECTIONS[purpose]}/${targetId}`;
}
