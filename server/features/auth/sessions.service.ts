import { randomUUID, type KeyObject } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { getUnixTime } from "date-fns/getUnixTime";
import jwt from "jsonwebtoken";
import type { AccessClaims, Tokens } from "@/contract/api/auth.contract";
import type { User } from "@/contract/api/users.contract";
import type { Language } from "@/contract/language";
import type { Authenticate } from "@/server/platform/api-router";
import type { Transaction } from "@/server/platform/database";
import { deriveKey } from "@/server/platform/keys";
import type { Platform } from "@/server/platform/platform.interface";
import { unauthorized } from "@/server/platform/refusal";
import { shareLookups } from "@/server/platform/shared-read";
import { findOrCreateUser } from "../users/users.queries";
import {
  deleteSession,
  deleteSignIns,
  findCallers,
  insertSession,
  rememberDevice,
  rotateSession,
  type Session,
} from "./auth.queries";
import { accountSuspended } from "./auth.texts";

const ACCESS_SECONDS = 15 * 60;
const IDLE_SESSION_DAYS = 180;

type RefreshClaims = Pick<Session, "id" | "generation">;

export interface Sessions {
  /** For someone who has proved that the identifier is theirs. */
  open(
    identifier: string,
    language: Language,
    device?: string,
  ): Promise<Tokens & { user: User }>;
  refresh(refreshToken: string): Promise<Tokens>;
  end(refreshToken: string): Promise<void>;
  authenticate: Authenticate;
}

/** Signs a user out everywhere, open sockets included. */
export function endAllSessions(
  { sockets }: Platform,
  tx: Transaction,
  userId: string,
): void {
  deleteSignIns(tx, userId);
  tx.afterCommit(() => sockets.disconnect(userId));
}

export function createSessions({
  db,
  clock,
  digest,
  settings,
  sockets,
}: Platform): Sessions {
  const accessKey = deriveKey(settings.sessionSecret, "access token");
  const refreshKey = deriveKey(settings.sessionSecret, "refresh token");
  const findCaller = shareLookups((sessionIds: string[]) =>
    findCallers(db, sessionIds),
  );

  function issueTokens({ id, userId, generation, role }: Session): Tokens {
    const iat = getUnixTime(clock.now());
    const access: AccessClaims = {
      sub: userId,
      sid: id,
      role,
      iat,
      exp: iat + ACCESS_SECONDS,
    };
    const refresh: RefreshClaims = { id, generation };
    return {
      accessToken: jwt.sign(access, accessKey),
      refreshToken: jwt.sign(refresh, refreshKey, { noTimestamp: true }),
    };
  }

  function readClaims<Claims>(token: string, key: KeyObject): Claims {
    try {
      return jwt.verify(token, key, {
        algorithms: ["HS256"],
        clockTimestamp: getUnixTime(clock.now()),
      }) as Claims;
    } catch {
      throw unauthorized();
    }
  }

  async function end(refreshToken: string): Promise<void> {
    const ended = await deleteSession(
      db,
      readClaims<RefreshClaims>(refreshToken, refreshKey).id,
    );
    if (ended) sockets.disconnect(ended.userId);
  }

  return {
    end,

    open: (identifier, language, device) =>
      db.transaction(async (tx) => {
        const user = await findOrCreateUser(tx, identifier, language);
        if (user.suspendedAt) throw accountSuspended();
        const session: Session = {
          id: randomUUID(),
          userId: user.id,
          generation: 0,
          role: user.role,
        };
        insertSession(tx, session, addDays(tx.now, IDLE_SESSION_DAYS));
        if (device) rememberDevice(tx, user.id, digest(device));
        return { ...issueTokens(session), user };
      }),

    async refresh(refreshToken) {
      const now = clock.now();
      const claims = readClaims<RefreshClaims>(refreshToken, refreshKey);
      const session = await rotateSession(
        db,
        claims,
        now,
        addDays(now, IDLE_SESSION_DAYS),
      );
      if (session) return issueTokens(session);
      // An outdated token means that two parties hold this session, so neither keeps it.
      await end(refreshToken);
      throw unauthorized();
    },

    async authenticate(accessToken) {
      const caller = await findCaller(
        readClaims<AccessClaims>(accessToken, accessKey).sid,
      );
      if (!caller) throw unauthorized();
      return caller;
    },
  };
}
