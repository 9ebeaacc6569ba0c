import { relativeRoute } from "@/contract/api/family.contract";
import { inEachLanguage } from "@/contract/language";
import type { Platform } from "@/server/platform/platform.interface";
import { notify } from "../notifications/notifications.service";
import { askForAmount } from "../whatsapp/ask-for-amount";
import type { Answer, Responder, Turn } from "../whatsapp/responder.interface";
import { MAX_LIST_ROWS } from "../whatsapp/whatsapp-gateway.interface";
import { chatTexts } from "../whatsapp/whatsapp.texts";
import { payerTexts, relativeTexts, wordWish } from "./family.texts";
import {
  acceptInvitation,
  isInvitationCode,
  listJoinedAs,
  resetInvitation,
  type RelativeRow,
} from "./relatives.queries";
import { lapseOutdatedRequests } from "./requests.queries";
import { askPayer } from "./requests.service";

function join(platform: Platform, turn: Turn, codeHash: string): Answer {
  return async (tx) => {
    const relative = await acceptInvitation(tx, codeHash, turn.senderId);
    if (!relative) return { text: chatTexts[turn.language].badCode };
    notify(platform, tx, {
      userId: relative.userId,
      topic: "family",
      route: relativeRoute(relative.id),
      text: inEachLanguage((language) =>
        payerTexts[language].joined(relative.name),
      ),
    });
    const t = relativeTexts[turn.language];
    return { text: `${t.joined(relative.payerName)}\n\n${t.help}` };
  };
}

function leave({ language }: Turn, joinedAs: RelativeRow[]): Answer {
  return (tx) => {
    for (const { id } of joinedAs) {
      resetInvitation(tx, id);
      lapseOutdatedRequests(tx, id);
    }
    return { text: relativeTexts[language].left };
  };
}

/** Someone who also has a linked account buys for themselves, unless they name no number. */
function isAboutOwnAccount({ userId, said, draft, choice }: Turn): boolean {
  if (!userId || choice[0] === "ask") return false;
  if (said.kind === "electricity") return false;
  if (said.command || said.phone || said.problem || choice.length > 0)
    return true;
  return said.kind ? said.kind === "data" : !draft?.isRequest;
}

function takeRequest(
  platform: Platform,
  turn: Turn,
  joinedAs: RelativeRow[],
): Answer {
  const { said, draft, choice, language } = turn;
  const t = relativeTexts[language];
  const [, chosenId, chosenKind, chosenAmount] = choice;
  const kind = chosenKind ?? said.kind ?? draft?.kind;
  const amount = Number(chosenAmount ?? said.amount);
  if (said.command || (kind !== "airtime" && kind !== "electricity"))
    return { text: t.help };

  const candidates = joinedAs.flatMap((relative) => {
    const target = kind === "airtime" ? relative.phone : relative.meter;
    return target && relative.id === (chosenId ?? relative.id)
      ? { relative, target }
      : [];
  });
  const [first] = candidates;
  if (!first) return { text: t.noTarget[kind] };
  if (
    said.problem ||
    (said.phone && candidates.some(({ target }) => target !== said.phone))
  )
    return { text: `${t.savedTargetsOnly}\n\n${t.help}` };
  const question = askForAmount(kind, { ...said, amount }, language);
  if (question) return { text: question, draft: { kind, isRequest: true } };

  if (candidates.length > 1) {
    const rows = candidates.slice(0, MAX_LIST_ROWS).map(({ relative }) => ({
      id: `ask ${relative.id} ${kind} ${amount}`,
      title: relative.payerName,
    }));
    return {
      text: t.askWhom(wordWish({ kind, amount }, language)),
      list: { label: t.choose, rows },
    };
  }
  const wish = { kind, target: first.target, amount, language } as const;
  return async (tx) => ({
    text: await askPayer(platform, tx, first.relative, wish),
  });
}

/** Lets a relative join with a payer's code, then ask for airtime or electricity. */
export function relativeResponder(platform: Platform): Responder {
  const { db, digest } = platform;
  return async (turn) => {
    const { said, senderId } = turn;
    if (said.code) {
      const codeHash = digest(said.code);
      return (await isInvitationCode(db, codeHash))
        ? join(platform, turn, codeHash)
        : undefined;
    }
    if (isAboutOwnAccount(turn)) return undefined;
    const joinedAs = await listJoinedAs(db, senderId);
    if (joinedAs.length === 0) return undefined;
    return said.command === "stop"
      ? leave(turn, joinedAs)
      : takeRequest(platform, turn, joinedAs);
  };
}
