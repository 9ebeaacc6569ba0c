import { isSameSecret } from "@/server/platform/keys";
import type { Platform } from "@/server/platform/platform.interface";

export const PAYMENT_PAGE = "/pay";

/** The purchase's id, then 132 bits that only this server can work out from it. */
function tokenFor({ digest }: Platform, purchaseId: string): string {
  return purchaseId + digest("payment link", purchaseId).slice(0, 22);
}

export function paymentLinkFor(platform: Platform, purchaseId: string): string {
  return `${platform.settings.publicUrl}${PAYMENT_PAGE}/${tokenFor(platform, purchaseId)}`;
}

export function purchaseIdIn(
  platform: Platform,
  token: string,
): string | undefined {
  const id = token.slice(0, 36);
  return isSameSecret(token, tokenFor(platform, id)) ? id : undefined;
}
