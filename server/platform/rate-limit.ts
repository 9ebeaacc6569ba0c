import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Platform } from "./platform.interface";
import { Refusal } from "./refusal";

export interface RateLimit {
  /** Refuses with 429 once the key has used up its allowance. Not for use in a transaction. */
  spend(key: string): Promise<void>;
  giveBack(key: string): Promise<unknown>;
}

function tooManyRequests(waitMs: number): Refusal {
  const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`;
  return new Refusal(429, "too_many_requests", {
    fr: `Trop de demandes. Réessayez dans ${wait}.`,
    en: `Too many requests. Try again in ${wait}.`,
  });
}

export function createRateLimit(
  { db, digest }: Platform,
  name: string,
  allowance: { times: number; perMinutes: number },
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: allowance.times,
    duration: allowance.perMinutes * 60,
  });
  return {
    async spend(key) {
      await limiter.consume(digest(key)).catch((error: unknown) => {
        throw error instanceof RateLimiterRes
          ? tooManyRequests(error.msBeforeNext)
          : error;
      });
    },
    giveBack: (key) => limiter.reward(digest(key)),
  };
}
