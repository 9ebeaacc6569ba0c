import { walletEndpoints } from "@/contract/api/wallet.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import { listWalletEntries } from "./wallet.queries";
import { balanceLoad, priceLoad } from "./wallet.service";

export function walletFeature(
  { db }: Platform,
  purchases: Purchases,
  canLoad: boolean,
): Feature {
  if (canLoad) purchases.sell("wallet", balanceLoad);
  return {
    offers: canLoad ? "wallet" : undefined,
    routes: [
      route(walletEndpoints.load, async (call) => {
        const { amount } = call.input;
        return {
          id: await purchases.reserve(call, "wallet", () => priceLoad(amount)),
          amount,
        };
      }),
      route(walletEndpoints.history, ({ user, language, input }) =>
        listWalletEntries(db, user.id, language, input),
      ),
    ],
  };
}
