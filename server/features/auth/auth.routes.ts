import type { Request } from "express";
import { authEndpoints } from "@/contract/api/auth.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import { deleteExpired, deleteSignIns } from "./auth.queries";
import { requesterOf, type Challenge, type Codes } from "./codes.service";
import { identifierRoutes } from "./identifiers.routes";
import { endAllSessions, type Sessions } from "./sessions.service";

function signInChallenge(identifier: string, request: Request): Challenge {
  return { purpose: "sign-in", identifier, requester: requesterOf(request) };
}

export function authFeature(
  platform: Platform,
  codes: Codes,
  sessions: Sessions,
): Feature {
  return {
    routes: [
      route(authEndpoints.sendCode, ({ input, request, language }) =>
        codes.send(signInChallenge(input.identifier, request), language),
      ),
      route(authEndpoints.verify, async ({ input, request, language }) => {
        const challenge = signInChallenge(input.identifier, request);
        await codes.redeem(challenge, input.code);
        return sessions.open(
          input.identifier,
          language,
          challenge.requester.device,
        );
      }),
      route(authEndpoints.refresh, ({ input }) =>
        sessions.refresh(input.refreshToken),
      ),
      route(authEndpoints.signOut, ({ input }) =>
        sessions.end(input.refreshToken),
      ),
      ...identifierRoutes(platform, codes),
    ],
    sweeps: [
      {
        name: "expired sign-ins",
        everySeconds: 3600,
        run: () => platform.db.transaction(deleteExpired),
      },
    ],
    account: {
      close: (tx, userId) => endAllSessions(platform, tx, userId),
      erase: deleteSignIns,
    },
  };
}
