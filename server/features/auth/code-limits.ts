import type { Platform } from "@/server/platform/platform.interface";
import { createRateLimit, type RateLimit } from "@/server/platform/rate-limit";
import { isKnownDevice } from "./auth.queries";

export interface Requester {
  address: string;
  device: string | undefined;
}

type Allowance = [limit: RateLimit, key: string];

// Côte d'Ivoire and Europe. SMS pumping aims at costly ranges elsewhere.
const HOME_MARKETS = /^\+(225|3|4)/;

/**
 * Gives the allowances that sending a code spends, narrowest first, so that one stranger runs
 * out long before the identifier does. A code that is used gives its share back.
 */
export function createCodeLimits(
  platform: Platform,
): (identifier: string, requester: Requester) => Promise<Allowance[]> {
  const day = 24 * 60;
  const burst = createRateLimit(platform, "code-burst", {
    times: 5,
    perMinutes: 15,
  });
  const daily = createRateLimit(platform, "code-daily", {
    times: 12,
    perMinutes: day,
  });
  const perIdentifier = createRateLimit(platform, "code-identifier", {
    times: 40,
    perMinutes: day,
  });
  // Generous: a whole mobile network can share one address.
  const perAddress = createRateLimit(platform, "code-address", {
    times: 500,
    perMinutes: 60,
  });
  const perFarRange = createRateLimit(platform, "code-range", {
    times: 60,
    perMinutes: 60,
  });

  return async (identifier, { address, device }) => {
    const isKnown =
      device !== undefined &&
      (await isKnownDevice(platform.db, identifier, platform.digest(device)));
    const pair = `${identifier} ${isKnown ? device : address}`;
    const own: Allowance[] = [
      [burst, pair],
      [daily, pair],
    ];
    // A phone that has signed in here before shares no allowance, so nobody can lock it out.
    if (isKnown) return own;
    const isFar = /^\+\d+$/.test(identifier) && !HOME_MARKETS.test(identifier);
    const range: Allowance[] = isFar
      ? [[perFarRange, identifier.slice(0, 4)]]
      : [];
    return [
      ...own,
      [perAddress, address],
      ...range,
      [perIdentifier, identifier],
    ];
  };
}
