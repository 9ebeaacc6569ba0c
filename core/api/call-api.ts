import {
  IDEMPOTENCY_HEADER,
  type Endpoint,
  type OutputOf,
  type RequestOf,
} from "@/contract/endpoint";
import { randomKey } from "@/helpers/random-key";
import { accountStorage } from "../auth/account-storage";
import { isRefusal, RefusalError } from "./api-error";
import { sendRequest, sendSignedRequest } from "./http-client";

/**
 * The key is saved before sending and kept until the outcome is known, so a timeout, a double
 * tap or a killed app resumes the same purchase.
 */
async function sendKeyed<Output>(
  path: string,
  send: (key: string) => Promise<Output>,
): Promise<Output> {
  const slot = `request-key${path}`;
  const saved = await accountStorage.getItem(slot);
  const key = saved ?? randomKey();
  await accountStorage.setItem(slot, key);
  try {
    const output = await send(key);
    await accountStorage.removeItem(slot);
    return output;
  } catch (error) {
    if (error instanceof RefusalError && error.status < 500)
      await accountStorage.removeItem(slot);
    // The saved key belonged to a different request, whose answer never came.
    if (saved && isRefusal(error, "idempotency_key_reused"))
      return sendKeyed(path, send);
    throw error;
  }
}

export function callApi<E extends Endpoint>(
  { method, path, access, keyed }: E,
  input: RequestOf<E>,
  headers?: Record<string, string>,
): Promise<OutputOf<E>> {
  const rest = { ...input };
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    delete rest[name];
    return encodeURIComponent(input[name]);
  });
  const send = (key?: string): Promise<OutputOf<E>> =>
    (access === "public" ? sendRequest : sendSignedRequest)({
      method,
      url,
      headers: { ...headers, [IDEMPOTENCY_HEADER]: key },
      [method === "GET" ? "params" : "data"]: rest,
    });
  return keyed ? sendKeyed(path, send) : send();
}

/** An endpoint as a plain function. */
export function actionFor<E extends Endpoint>(
  endpoint: E,
): (input: RequestOf<E>) => Promise<OutputOf<E>> {
  return (input) => callApi(endpoint, input);
}
