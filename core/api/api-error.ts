import { isAxiosError } from "axios";
import { refusalSchema, type RefusalBody } from "@/contract/endpoint";

/** The server said no, in words meant for the user. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly refusal: RefusalBody,
  ) {
    super(refusal.message);
  }
}

/** No answer came in time: the server may well have acted. */
export class SlowCallError extends Error {}

export class OfflineError extends Error {}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === "ERR_CANCELED") return error;
  const refusal = refusalSchema.safeParse(error.response?.data).data;
  if (error.response && refusal)
    return new RefusalError(error.response.status, refusal);
  if (error.code === "ETIMEDOUT" || error.response?.status === 504)
    return new SlowCallError();
  // Any other answer came from a proxy or a captive portal, not from our server.
  return new OfflineError();
}

export function isRefusal(error: unknown, code: string): error is RefusalError {
  return error instanceof RefusalError && error.refusal.code === code;
}
