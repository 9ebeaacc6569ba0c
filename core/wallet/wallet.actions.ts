import { walletEndpoints } from "@/contract/api/wallet.contract";
import { actionFor } from "../api/call-api";
import { pagedQuery } from "../api/queries";

export const walletHistoryQuery = pagedQuery(walletEndpoints.history, {});
export const reserveLoad = actionFor(walletEndpoints.load);
