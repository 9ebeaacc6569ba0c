import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { Job } from "@/server/platform/jobs";
import type { Platform } from "@/server/platform/platform.interface";
import { createRateLimit } from "@/server/platform/rate-limit";
import { Refusal } from "@/server/platform/refusal";
import {
  claimNextMessage,
  lockChat,
  markAnswered,
  saveChat,
  type WaitingMessage,
} from "./inbox.queries";
import { sendLater } from "./outbox.service";
import { readMessage } from "./read-message";
import type { Answer, Responder, Turn } from "./responder.interface";
import { chatTexts } from "./whatsapp.texts";

const STALE_MINUTES = 60;
const MAX_ATTEMPTS = 3;

export const answerChatJob: Job<{ id: string }> = { name: "whatsapp_answer" };

function toTurn(message: WaitingMessage): Turn {
  const { content } = message;
  const said = content.type === "text" ? readMessage(content.text) : {};
  return {
    ...message,
    messageId: message.id,
    language: said.language ?? message.language,
    said,
    choice: content.type === "choice" ? content.id.split(" ") : [],
  };
}

/** Gives the function that answers a chat's waiting messages, in order. It is safe to repeat. */
export function createInbox(
  platform: Platform,
  responders: Responder[],
): (chatId: string) => Promise<void> {
  const { db, clock } = platform;
  const replies = createRateLimit(platform, "whatsapp-replies", {
    times: 30,
    perMinutes: 10,
  });

  async function chooseAnswer(
    { sentAt, attempts, content }: WaitingMessage,
    turn: Turn,
  ): Promise<Answer> {
    const t = chatTexts[turn.language];
    await replies.spend(turn.senderId);
    // A message that keeps failing must not hold up those behind it.
    if (attempts > MAX_ATTEMPTS) return { text: t.fault };
    if (differenceInMinutes(clock.now(), sentAt) >= STALE_MINUTES)
      return { text: t.stale };
    if (content.type === "media")
      return { text: t.textOnly, draft: turn.draft ?? undefined };
    for (const respond of responders) {
      const answer = await respond(turn);
      if (answer) return answer;
    }
    return { text: turn.userId ? t.help : t.notLinked };
  }

  async function answerMessage(message: WaitingMessage): Promise<void> {
    const turn = toTurn(message);
    const { senderId, language, said } = turn;
    const answer = await chooseAnswer(message, turn).catch(
      (error: unknown): Answer | undefined => {
        if (!(error instanceof Refusal)) throw error;
        // Silence, or another robot would keep us talking for ever.
        return error.status === 429
          ? undefined
          : { text: error.text[language] };
      },
    );
    await db.transaction(async (tx) => {
      lockChat(tx, senderId);
      if (!(await markAnswered(tx, message.id)) || !answer) return;
      const { draft, ...reply } =
        typeof answer === "function" ? await answer(tx) : answer;
      saveChat(tx, senderId, said.language, draft);
      sendLater(tx, { senderId }, reply);
    });
  }

  return async (chatId) => {
    for (;;) {
      const message = await claimNextMessage(db, chatId, clock.now());
      if (!message) return;
      await answerMessage(message);
    }
  };
}
