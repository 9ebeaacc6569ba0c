import {
  familyEndpoints,
  type FamilyRequest,
} from "@/contract/api/family.contract";
import { actionFor } from "../api/call-api";
import { liveQuery, savedQuery, type Read } from "../api/queries";

export const familyQuery = savedQuery(familyEndpoints.get, {});
export const familyRequestQuery = (id: string): Read<FamilyRequest> =>
  liveQuery(familyEndpoints.request, { id });

export const addRelative = actionFor(familyEndpoints.addRelative);
export const editRelative = actionFor(familyEndpoints.editRelative);
export const setRelativeDelivery = actionFor(familyEndpoints.setDelivery);
export const removeRelative = actionFor(familyEndpoints.removeRelative);
export const inviteRelative = actionFor(familyEndpoints.invite);
export const revokeInvitation = actionFor(familyEndpoints.revoke);
export const startMonthly = actionFor(familyEndpoints.startMonthly);
export const stopMonthly = actionFor(familyEndpoints.stopMonthly);
export const acceptRequest = actionFor(familyEndpoints.acceptRequest);
export const declineRequest = actionFor(familyEndpoints.declineRequest);
