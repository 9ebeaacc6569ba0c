import { randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import type { Request } from "express";
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  isEmail,
  type SignInMethod,
} from "@/contract/api/auth.contract";
import { DEVICE_HEADER } from "@/contract/endpoint";
import type { Language } from "@/contract/language";
import type { Mailer, SmsSender } from "@/server/platform/messaging.interface";
import { askOutside, tryOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { deleteCodes, insertCode, spendTry } from "./auth.queries";
import {
  codeTexts,
  expiredCode,
  smsUnavailable,
  wrongCode,
} from "./auth.texts";
import { createCodeLimits, type Requester } from "./code-limits";

const MAX_TRIES = 5;
const NOTICE_LIFETIME_MINUTES = 24 * 60;

export interface Challenge {
  /** What the code proves, such as `sign-in`. It works for nothing else. */
  purpose: string;
  identifier: string;
  requester: Requester;
}

interface Letter {
  /** An SMS has none. */
  title: string;
  body: string;
}

export interface Codes {
  send(
    challenge: Challenge,
    language: Language,
  ): Promise<{ expiresAt: string }>;
  /** Refuses a wrong or stale code. A right one cannot be used again. */
  redeem(challenge: Challenge, code: string): Promise<void>;
  canSendBy(method: SignInMethod): boolean;
  /** Sends a security notice the way a code would go. A failure is only logged. */
  warn(to: string, notice: Letter): Promise<void>;
}

export function requesterOf(request: Request): Requester {
  return {
    address: request.ip ?? "",
    device: request.get(DEVICE_HEADER) || undefined,
  };
}

export function createCodes(
  platform: Platform,
  mailer: Mailer,
  sms: SmsSender | undefined,
): Codes {
  const { db, clock, digest, log } = platform;
  const allowancesFor = createCodeLimits(platform);
  // Bound to the installation that asked, so a stranger's guesses use up only their own codes.
  const subjectOf = ({ purpose, identifier, requester }: Challenge): string =>
    digest(purpose, identifier, requester.device ?? requester.address);

  const deliver = (
    to: string,
    { title, body }: Letter,
    validMinutes: number,
    signal: AbortSignal,
  ): Promise<void> =>
    sms && !isEmail(to)
      ? sms.send({ to, text: body, validMinutes }, signal)
      : mailer.send({ to, text: body, subject: title });

  return {
    canSendBy: (method) => method === "email" || sms !== undefined,

    async warn(to, notice) {
      if (!isEmail(to) && !sms) return;
      await tryOutside(log, "sending a security notice", (signal) =>
        deliver(to, notice, NOTICE_LIFETIME_MINUTES, signal),
      );
    },

    async send(challenge, language) {
      const to = challenge.identifier;
      if (!isEmail(to) && !sms) throw smsUnavailable();
      for (const [limit, key] of await allowancesFor(to, challenge.requester))
        await limit.spend(key);

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        "0",
      );
      const subject = subjectOf(challenge);
      const expiresAt = addMinutes(clock.now(), CODE_LIFETIME_MINUTES);
      await insertCode(db, subject, digest(subject, code), expiresAt);

      const t = codeTexts[language];
      const letter = { title: t.subject, body: t.message(code) };
      await askOutside(log, "sending a code", (signal) =>
        deliver(to, letter, CODE_LIFETIME_MINUTES, signal),
      );
      return { expiresAt: expiresAt.toISOString() };
    },

    async redeem(challenge, code) {
      const subject = subjectOf(challenge);
      const guess = digest(subject, code);
      const matches = ({ codeHash }: { codeHash: string }): boolean =>
        codeHash === guess;

      const live = await spendTry(db, subject, MAX_TRIES, clock.now());
      if (live.length === 0) throw expiredCode();
      if (!live.some(matches)) throw wrongCode();
      // Of two requests with the right code, only the one that deletes it wins.
      if (!(await deleteCodes(db, subject)).some(matches)) throw expiredCode();

      const allowances = await allowancesFor(
        challenge.identifier,
        challenge.requester,
      );
      await Promise.all(allowances.map(([limit, key]) => limit.giveBack(key)));
    },
  };
}
