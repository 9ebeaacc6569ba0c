import {
  deskEndpoints,
  type DeskPurchase,
  type PurchaseFile,
  type PurchaseQueue,
} from "@/contract/api/desk.contract";
import {
  transferEndpoints,
  type Transfer,
  type TransferKind,
} from "@/contract/api/transfers.contract";
import { actionFor } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  type PagedRead,
  type Read,
} from "../api/queries";

export const deskOverviewQuery = liveQuery(deskEndpoints.overview, {});
export const purchaseSearchQuery = (query: string): PagedRead<DeskPurchase> =>
  pagedQuery(deskEndpoints.search, { query });
export const purchaseQueueQuery = (
  name: PurchaseQueue,
): PagedRead<DeskPurchase> => pagedQuery(deskEndpoints.queue, { name });
export const purchaseFileQuery = (id: string): Read<PurchaseFile> =>
  liveQuery(deskEndpoints.file, { id });
export const recheckPurchase = actionFor(deskEndpoints.recheck);
export const refundPurchase = actionFor(deskEndpoints.refund);
export const giveVerdict = actionFor(deskEndpoints.verdict);

export const transfersQuery = (kind: TransferKind): PagedRead<Transfer> =>
  pagedQuery(transferEndpoints.list, { kind });
export const claimTransfer = actionFor(transferEndpoints.claim);
export const releaseTransfer = actionFor(transferEndpoints.release);
export const recordTransfer = actionFor(transferEndpoints.record);

export const reconciliationQuery = liveQuery(deskEndpoints.reconciliation, {});
export const reconcileNow = actionFor(deskEndpoints.reconcile);
