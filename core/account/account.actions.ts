import { deletionEndpoints } from "@/contract/api/deletion.contract";
import { identifierEndpoints } from "@/contract/api/identifiers.contract";
import type { RequestOf } from "@/contract/endpoint";
import { actionFor, callApi } from "../api/call-api";
import { liveQuery } from "../api/queries";
import { deviceHeader } from "../auth/device-id";
import { endSession } from "../auth/session.store";

export async function sendIdentifierCode(identifier: string): Promise<void> {
  await callApi(
    identifierEndpoints.sendCode,
    { identifier },
    await deviceHeader(),
  );
}

export async function setIdentifier(
  proof: RequestOf<typeof identifierEndpoints.set>,
): Promise<void> {
  await callApi(identifierEndpoints.set, proof, await deviceHeader());
}

export const removeIdentifier = actionFor(identifierEndpoints.remove);

export const deletionOutlookQuery = liveQuery(deletionEndpoints.outlook, {});

export async function deleteAccount(
  request: RequestOf<typeof deletionEndpoints.delete>,
): Promise<void> {
  await callApi(deletionEndpoints.delete, request);
  await endSession();
}
