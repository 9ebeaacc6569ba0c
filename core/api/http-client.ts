import { onlineManager } from "@tanstack/react-query";
import { create, type AxiosRequestConfig } from "axios";
import { authEndpoints, type Tokens } from "@/contract/api/auth.contract";
import { API_BASE } from "@/contract/endpoint";
import { endSession, saveTokens, useSessionStore } from "../auth/session.store";
import { useLanguageStore } from "../language/language.store";
import { serverNow } from "../system/server-time";
import { SERVER_URL } from "./address";
import { isRefusal, OfflineError, toApiError } from "./api-error";

export const httpClient = create({
  baseURL: `${SERVER_URL}${API_BASE}`,
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

export async function sendRequest<Output>(
  request: AxiosRequestConfig,
): Promise<Output> {
  const headers = {
    "Accept-Language": useLanguageStore.getState().language,
    ...request.headers,
  };
  try {
    return (await httpClient.request<Output>({ ...request, headers })).data;
  } catch (cause) {
    const error = toApiError(cause);
    if (error instanceof OfflineError) onlineManager.setOnline(false);
    throw error;
  }
}

let refreshing: Promise<void> | undefined;

async function rotateTokens(refreshToken: string): Promise<void> {
  // The user may sign out while the call is under way.
  const isCurrent = (): boolean =>
    useSessionStore.getState().session?.refreshToken === refreshToken;
  try {
    const { method, path } = authEndpoints.refresh;
    const tokens = await sendRequest<Tokens>({
      method,
      url: path,
      data: { refreshToken },
    });
    if (isCurrent()) await saveTokens(tokens);
  } catch (error) {
    // Only the server's "no" signs the user out; a bad network never does.
    if (isRefusal(error, "unauthorized") && isCurrent()) await endSession();
    throw error;
  }
}

/** Refreshes first if the token has expired or was just `rejected`. Callers share one refresh. */
export async function currentAccessToken(rejected?: string): Promise<string> {
  const { session } = useSessionStore.getState();
  if (
    session &&
    (session.accessToken === rejected || session.expiresAt <= serverNow())
  ) {
    refreshing ??= rotateTokens(session.refreshToken).finally(
      () => (refreshing = undefined),
    );
    await refreshing;
  }
  return useSessionStore.getState().session?.accessToken ?? "";
}

export async function sendSignedRequest<Output>(
  request: AxiosRequestConfig,
): Promise<Output> {
  const sendWith = (token: string): Promise<Output> =>
    sendRequest({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  const token = await currentAccessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!isRefusal(error, "unauthorized")) throw error;
    return sendWith(await currentAccessToken(token));
  }
}
