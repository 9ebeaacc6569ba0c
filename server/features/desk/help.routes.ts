import { helpEndpoints } from "@/contract/api/help.contract";
import { inEachLanguage } from "@/contract/language";
import { helpRoute } from "@/contract/rules/routes";
import type { Platform } from "@/server/platform/platform.interface";
import { createRateLimit } from "@/server/platform/rate-limit";
import { found, ownedBy } from "@/server/platform/refusal";
import { route, type Route } from "@/server/platform/route";
import { notify } from "../notifications/notifications.service";
import { findPurchase } from "../purchases/purchases.queries";
import { answerTitle, conflict } from "./desk.texts";
import {
  listHelpRequests,
  lockHelpRequest,
  openHelpRequest,
  saveAnswer,
} from "./help.queries";
import { unlessOwn } from "./own-money";

export function helpRoutes(platform: Platform): Route[] {
  const { db, clock } = platform;
  const questions = createRateLimit(platform, "help", {
    times: 20,
    perMinutes: 24 * 60,
  });

  return [
    route(helpEndpoints.list, async ({ user, input }) => {
      ownedBy(user.id, await findPurchase(db, input.id));
      return listHelpRequests(db, input.id, input);
    }),

    route(helpEndpoints.ask, async ({ user, input: { id, text } }) => {
      const purchase = ownedBy(user.id, await findPurchase(db, id));
      await questions.spend(user.id);
      const request = await openHelpRequest(db, purchase, text, clock.now());
      // The same text again is a resend after a lost reply.
      if (request.text !== text) throw conflict("help_pending");
      return request;
    }),

    route(helpEndpoints.answer, ({ user, input: { id, text } }) =>
      db.transaction(async (tx) => {
        const request = unlessOwn(
          user.id,
          found(await lockHelpRequest(tx, id)),
        );
        if (request.answer !== null) throw conflict("already_answered");
        notify(platform, tx, {
          userId: request.userId,
          topic: "account",
          text: inEachLanguage((language) => ({
            title: answerTitle[language],
            body: text,
          })),
          route: helpRoute(request.purchaseId),
        });
        return saveAnswer(tx, id, text);
      }),
    ),
  ];
}
