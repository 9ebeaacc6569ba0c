import { authEndpoints } from "@/contract/api/auth.contract";
import { userEndpoints, type User } from "@/contract/api/users.contract";
import type { RequestOf } from "@/contract/endpoint";
import { callApi } from "../api/call-api";
import { savedQuery } from "../api/queries";
import { queryClient } from "../api/query-client";
import { switchAccountStorage } from "./account-storage";
import { deviceHeader } from "./device-id";
import { endSession, saveTokens, useSessionStore } from "./session.store";

export const accountQuery = savedQuery(userEndpoints.me, {});

export async function sendSignInCode(identifier: string): Promise<void> {
  await callApi(authEndpoints.sendCode, { identifier }, await deviceHeader());
}

export async function signIn(
  proof: RequestOf<typeof authEndpoints.verify>,
): Promise<void> {
  const { user, ...tokens } = await callApi(
    authEndpoints.verify,
    proof,
    await deviceHeader(),
  );
  await switchAccountStorage(user.id);
  queryClient.setQueryData(accountQuery.queryKey, user);
  await saveTokens(tokens);
}

/** Works offline too: the phone forgets the session whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  await endSession();
  if (session)
    await callApi(authEndpoints.signOut, {
      refreshToken: session.refreshToken,
    }).catch(() => null);
}

export async function updateAccount(
  changes: RequestOf<typeof userEndpoints.update>,
): Promise<User> {
  const user = await callApi(userEndpoints.update, changes);
  queryClient.setQueryData(accountQuery.queryKey, user);
  return user;
}
