import {
  topUpEndpoints,
  type BillAccount,
  type TopUp,
} from "@/contract/api/topups.contract";
import type { RequestOf } from "@/contract/endpoint";
import { actionFor } from "../api/call-api";
import { liveQuery, savedQuery, type Read } from "../api/queries";

export const topUpCatalogueQuery = savedQuery(topUpEndpoints.catalogue, {});
export const billAccountQuery = (
  account: RequestOf<typeof topUpEndpoints.lookUp>,
): Read<BillAccount> => liveQuery(topUpEndpoints.lookUp, account);
export const topUpQuery = (id: string): Read<TopUp> =>
  liveQuery(topUpEndpoints.get, { id });

export const reserveTopUp = actionFor(topUpEndpoints.create);
export const claimReviewPrompt = actionFor(topUpEndpoints.claimReviewPrompt);
