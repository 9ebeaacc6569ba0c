import { stayEndpoints } from "@/contract/api/stays.contract";
import { dayInAbidjan } from "@/contract/rules/nights";
import { bookingRoute } from "@/contract/rules/stay-routes";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import { listDays } from "../calendars/calendars.queries";
import { findBookable } from "../properties/properties.queries";
import type { Purchases } from "../purchases/purchases.service";
import { checkDates, priceBooking, withdrawHolds } from "./holds.service";
import { searchStays } from "./search.queries";
import {
  eraseListingCopies,
  findBooking,
  findComingStay,
  listPaidBookings,
} from "./stays.queries";
import { homeUnlisted, stayAhead } from "./stays.refusals";
import { cancelBooking, seenBy, stayProduct } from "./stays.service";

export function staysFeature(
  platform: Platform,
  purchases: Purchases,
): Feature {
  const { db, clock } = platform;
  purchases.sell("stay", stayProduct(platform, purchases));

  return {
    offers: "stays",
    routes: [
      route(stayEndpoints.search, ({ user, input }) => {
        checkDates(clock, input);
        return searchStays(db, user.id, input);
      }),
      route(stayEndpoints.get, async ({ user, input }) => {
        const [property, days] = await Promise.all([
          findBookable(db, input.id, user.id),
          listDays(db, input.id, dayInAbidjan(clock.now()), user.id),
        ]);
        if (!property) throw homeUnlisted();
        return { ...property, days };
      }),
      route(stayEndpoints.book, async (call) => {
        const id = await purchases.reserve(call, "stay", () =>
          priceBooking(platform, purchases, {
            ...call.input,
            guestId: call.user.id,
          }),
        );
        return found(await findBooking(db, id, clock.now()));
      }),
      route(stayEndpoints.bookings, ({ user, input }) =>
        listPaidBookings(
          db,
          { party: "guest", userId: user.id },
          input,
          clock.now(),
        ),
      ),
      route(stayEndpoints.hostBookings, ({ user, input }) =>
        listPaidBookings(
          db,
          { party: "host", userId: user.id },
          input,
          clock.now(),
        ),
      ),
      route(stayEndpoints.booking, async ({ user, input }) =>
        seenBy(user.id, await findBooking(db, input.id, clock.now())),
      ),
      route(stayEndpoints.cancel, ({ user, input }) =>
        db.transaction(async (tx) => {
          await cancelBooking(platform, purchases, tx, {
            ...input,
            userId: user.id,
          });
          return found(await findBooking(tx, input.id, tx.now));
        }),
      ),
    ],
    account: {
      async blocker(tx, userId) {
        const stay = await findComingStay(tx, userId);
        return (
          stay &&
          stayAhead(
            stay,
            bookingRoute(stay.id, stay.guestId === userId ? "guest" : "host"),
          )
        );
      },
      close: (tx, hostId) => withdrawHolds(purchases, tx, { hostId }),
      erase: eraseListingCopies,
    },
  };
}
