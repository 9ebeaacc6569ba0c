import {
  payoutEndpoints,
  type PayoutAccount,
} from "@/contract/api/payouts.contract";
import {
  propertyEndpoints,
  type OwnProperty,
} from "@/contract/api/properties.contract";
import { stayEndpoints } from "@/contract/api/stays.contract";
import { actionFor, callApi } from "../api/call-api";
import { liveQuery, pagedQuery, type Read } from "../api/queries";
import { deviceHeader } from "../auth/device-id";

export const ownPropertiesQuery = pagedQuery(propertyEndpoints.listOwn, {});
export const ownPropertyQuery = (id: string): Read<OwnProperty> =>
  liveQuery(propertyEndpoints.getOwn, { id });
export const hostBookingsQuery = pagedQuery(stayEndpoints.hostBookings, {});

export const earningsQuery = liveQuery(payoutEndpoints.earnings, {});
export const payoutsQuery = pagedQuery(payoutEndpoints.list, {});
export const retryPayout = actionFor(payoutEndpoints.retry);

export async function sendPayoutCode(
  account: PayoutAccount,
): Promise<{ sentTo: string }> {
  return callApi(payoutEndpoints.sendCode, account, await deviceHeader());
}

export async function savePayoutAccount(
  account: PayoutAccount,
  code: string,
): Promise<void> {
  await callApi(
    payoutEndpoints.saveAccount,
    { ...account, code },
    await deviceHeader(),
  );
}
