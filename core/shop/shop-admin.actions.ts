import {
  dropEditorEndpoints,
  type DropForm,
  type ManagedDrop,
} from "@/contract/api/drop-editor.contract";
import {
  shippingEndpoints,
  type Order,
  type ShippingStatus,
} from "@/contract/api/orders.contract";
import { zoneEndpoints } from "@/contract/api/zones.contract";
import { actionFor, callApi } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  type PagedRead,
  type Read,
} from "../api/queries";

export const managedDropsQuery = pagedQuery(dropEditorEndpoints.list, {});
export const managedDropQuery = (id: string): Read<ManagedDrop> =>
  liveQuery(dropEditorEndpoints.get, { id });

/** Gives the drop's id, which is new if none was given. */
export async function saveDrop(
  drop: DropForm,
  id: string | undefined,
): Promise<string> {
  if (!id) return (await callApi(dropEditorEndpoints.create, drop)).id;
  await callApi(dropEditorEndpoints.update, { ...drop, id });
  return id;
}
export const publishDrop = actionFor(dropEditorEndpoints.publish);
export const removeDrop = actionFor(dropEditorEndpoints.remove);
export const addProduct = actionFor(dropEditorEndpoints.addProduct);
export const updateProduct = actionFor(dropEditorEndpoints.updateProduct);
export const removeProduct = actionFor(dropEditorEndpoints.removeProduct);

export const addZone = actionFor(zoneEndpoints.create);
export const updateZone = actionFor(zoneEndpoints.update);
export const removeZone = actionFor(zoneEndpoints.remove);

export const ordersAtQuery = (status: ShippingStatus): PagedRead<Order> =>
  pagedQuery(shippingEndpoints.list, { status });
export const shipOrder = actionFor(shippingEndpoints.ship);
export const deliverOrder = actionFor(shippingEndpoints.deliver);
export const cancelOrderAsStaff = actionFor(shippingEndpoints.cancel);
