import { whatsAppEndpoints } from "@/contract/api/whatsapp.contract";
import { actionFor } from "../api/call-api";
import { liveQuery } from "../api/queries";

export const whatsAppStatusQuery = liveQuery(whatsAppEndpoints.status, {});

export const requestLinkCode = actionFor(whatsAppEndpoints.invite);
export const unlinkWhatsApp = actionFor(whatsAppEndpoints.unlink);
