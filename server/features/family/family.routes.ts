import { addDays } from "date-fns/addDays";
import {
  familyEndpoints,
  INVITATION_DAYS,
} from "@/contract/api/family.contract";
import { enqueueClaimed, handleJob } from "@/server/platform/jobs";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { available, ownedBy } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import type { TopUps } from "../topups/topups.service";
import { newInvitation } from "../whatsapp/chat-codes";
import { monthlyJob, runMonthly } from "./monthly.jobs";
import { claimDueMonthly, deleteMonthly, listMonthly } from "./monthly.queries";
import { startMonthly } from "./monthly.service";
import {
  deleteRelative,
  deleteRelatives,
  listRelatives,
  recallTopUps,
  resetInvitation,
  updateDelivery,
  updateRelative,
} from "./relatives.queries";
import { addRelative, changeRelative } from "./relatives.service";
import {
  findRequest,
  lapseOldRequests,
  listOpenRequests,
} from "./requests.queries";
import { acceptRequest, declineRequest } from "./requests.service";
import { tellRelatives } from "./tell-relatives";

export function familyFeature(
  platform: Platform,
  purchases: Purchases,
  topUps: TopUps | undefined,
  whatsAppNumber: string | undefined,
): Feature {
  const { db, clock, digest } = platform;
  purchases.onOutcome("topup", tellRelatives);

  return {
    routes: [
      route(familyEndpoints.get, async ({ user, language }) => {
        const [relatives, monthly, requests] = await Promise.all([
          listRelatives(db, user.id, language),
          listMonthly(db, user.id),
          listOpenRequests(db, user.id),
        ]);
        return {
          relatives,
          monthly: monthly.map((row) => ({
            ...row,
            ...row.description[language],
            ...(row.relativeName && { detail: row.relativeName }),
          })),
          requests,
        };
      }),
      route(familyEndpoints.addRelative, ({ user, input }) =>
        addRelative(db, user.id, input),
      ),
      route(familyEndpoints.editRelative, (call) =>
        changeRelative(db, call, (tx, id) => {
          updateRelative(tx, id, call.input);
          recallTopUps(tx, id);
        }),
      ),
      route(familyEndpoints.setDelivery, (call) =>
        changeRelative(db, call, (tx, id) =>
          updateDelivery(tx, id, call.input.delivery),
        ),
      ),
      route(familyEndpoints.removeRelative, (call) =>
        changeRelative(db, call, deleteRelative),
      ),
      route(familyEndpoints.invite, async (call) => {
        const invitation = newInvitation(available(topUps && whatsAppNumber));
        await changeRelative(db, call, (tx, id) =>
          resetInvitation(tx, id, {
            hash: digest(invitation.code),
            expiresAt: addDays(tx.now, INVITATION_DAYS),
          }),
        );
        return invitation;
      }),
      route(familyEndpoints.revoke, (call) =>
        changeRelative(db, call, resetInvitation),
      ),
      route(familyEndpoints.startMonthly, ({ user, input }) =>
        db.transaction((tx) => startMonthly(tx, user.id, input)),
      ),
      route(familyEndpoints.stopMonthly, ({ user, input }) =>
        db.transaction((tx) => deleteMonthly(tx, user.id, input.id)),
      ),
      route(familyEndpoints.request, async ({ user, input }) =>
        ownedBy(user.id, await findRequest(db, input.id)),
      ),
      route(familyEndpoints.acceptRequest, (call) =>
        acceptRequest(platform, available(topUps), call, call.input.id),
      ),
      route(familyEndpoints.declineRequest, ({ user, input }) =>
        declineRequest(platform, purchases, user.id, input.id),
      ),
    ],
    jobs: [
      handleJob(monthlyJob, ({ id }) =>
        runMonthly(platform, purchases, topUps, id),
      ),
    ],
    sweeps: [
      {
        name: "monthly top-ups",
        everySeconds: 60,
        run: () => enqueueClaimed(db, monthlyJob, claimDueMonthly),
      },
      {
        name: "unanswered family requests",
        everySeconds: 600,
        run: () => lapseOldRequests(db, clock.now()),
      },
    ],
    // Relatives go last, so that a token already paid for still reaches them.
    account: { close: deleteMonthly, erase: deleteRelatives },
  };
}
