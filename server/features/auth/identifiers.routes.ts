import type { Request } from "express";
import { identifierEndpoints } from "@/contract/api/identifiers.contract";
import { violates } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { unauthorized } from "@/server/platform/refusal";
import { route, type Caller, type Route } from "@/server/platform/route";
import { notify } from "../notifications/notifications.service";
import {
  IDENTIFIER_CONSTRAINTS,
  lockUser,
  removeIdentifier,
  setIdentifier,
} from "../users/users.queries";
import {
  identifierChanged,
  identifierTaken,
  lastIdentifier,
} from "./auth.texts";
import { requesterOf, type Challenge, type Codes } from "./codes.service";

function challengeOf(call: {
  user: Caller;
  input: { identifier: string };
  request: Request;
}): Challenge {
  return {
    purpose: `identifier of ${call.user.id}`,
    identifier: call.input.identifier,
    requester: requesterOf(call.request),
  };
}

export function identifierRoutes(platform: Platform, codes: Codes): Route[] {
  const { db } = platform;
  return [
    route(identifierEndpoints.sendCode, (call) =>
      codes.send(challengeOf(call), call.language),
    ),

    route(identifierEndpoints.set, async (call) => {
      const { identifier, code } = call.input;
      // Proof comes first, so that only its holder learns whether an identifier has an account.
      await codes.redeem(challengeOf(call), code);
      return db
        .transaction(async (tx) => {
          const user = await lockUser(tx, call.user.id);
          if (user.deletedAt) throw unauthorized();
          const earlier = [user.phone, user.email].filter((to) => to !== null);
          if (earlier.includes(identifier)) return user;

          notify(platform, tx, {
            userId: user.id,
            topic: "account",
            text: identifierChanged,
            route: "/settings",
          });
          // Someone who has lost their phone to a thief hears of it where the thief cannot.
          tx.afterCommit(() => {
            for (const to of earlier)
              void codes.warn(to, identifierChanged[user.language]);
          });
          return setIdentifier(tx, user.id, identifier);
        })
        .catch((error: unknown) => {
          throw IDENTIFIER_CONSTRAINTS.some((name) => violates(error, name))
            ? identifierTaken()
            : error;
        });
    }),

    route(identifierEndpoints.remove, async ({ user, input }) => {
      const kept = input.method === "phone" ? "email" : "phone";
      const changed =
        codes.canSendBy(kept) &&
        (await removeIdentifier(db, user.id, input.method));
      if (!changed) throw lastIdentifier();
      return changed;
    }),
  ];
}
