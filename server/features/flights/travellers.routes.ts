import { travellerEndpoints } from "@/contract/api/travellers.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import { createPassportSafe } from "./passport-safe";
import {
  deleteTraveller,
  eraseTravellers,
  listTravellers,
} from "./travellers.queries";

export function travellersFeature({ db, settings }: Platform): Feature {
  const safe = createPassportSafe(settings.dataSecret);
  return {
    routes: [
      route(travellerEndpoints.list, async ({ user, input }) => {
        const page = await listTravellers(db, user.id, input);
        const items = page.items.map((row) => ({
          ...row,
          passportEnding: safe.open(user.id, row.sealedNumber).slice(-2),
        }));
        return { ...page, items };
      }),
      route(travellerEndpoints.remove, ({ user, input }) =>
        deleteTraveller(db, user.id, input.id),
      ),
    ],
    account: { erase: eraseTravellers },
  };
}
