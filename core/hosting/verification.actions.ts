import {
  propertyEndpoints,
  type PropertyStatus,
  type ReviewedProperty,
} from "@/contract/api/properties.contract";
import { actionFor } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  type PagedRead,
  type Read,
} from "../api/queries";

export type QueueStatus = Exclude<PropertyStatus, "draft">;

export const verificationQueueQuery = (
  status: QueueStatus,
): PagedRead<ReviewedProperty> =>
  pagedQuery(propertyEndpoints.queue, { status });
export const reviewedPropertyQuery = (id: string): Read<ReviewedProperty> =>
  liveQuery(propertyEndpoints.review, { id });

export const verifyProperty = actionFor(propertyEndpoints.verify);
export const takeDownActions = {
  reject: actionFor(propertyEndpoints.reject),
  suspend: actionFor(propertyEndpoints.suspend),
};
