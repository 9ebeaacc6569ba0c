import type { Logger } from "pino";
import { Refusal } from "./refusal";

/** Under the app's 15 seconds, so the user gets our answer and not a timeout. */
const OUTSIDE_TIMEOUT_MS = 12_000;

type OutsideCall<Result> = (signal: AbortSignal) => Promise<Result>;

/** Gives up on time even if the adapter ignores its signal. */
export async function withTimeout<Result>(
  call: OutsideCall<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      controller.abort(new Error("The outside service did not answer in time"));
      reject(controller.signal.reason);
    }, OUTSIDE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([call(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** For background work: a fault is logged and gives undefined, meaning "unknown". */
export function tryOutside<Result>(
  log: Logger,
  what: string,
  call: OutsideCall<Result>,
): Promise<Result | undefined> {
  return withTimeout(call).catch(
    (err: unknown) => void log.warn({ err }, `${what} failed`),
  );
}

/** For a user who is waiting, and a call that moves no money: a fault becomes a 503. */
export function askOutside<Result>(
  log: Logger,
  what: string,
  call: OutsideCall<Result>,
): Promise<Result> {
  return withTimeout(call).catch((err: unknown) => {
    log.warn({ err }, `${what} failed`);
    throw new Refusal(503, "partner_unreachable", {
      fr: "Notre partenaire ne répond pas. Rien n’a été débité ; réessayez dans un instant.",
      en: "Our partner is not answering. Nothing was charged; try again in a moment.",
    });
  });
}
